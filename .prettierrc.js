module.exports = {
  arrowParens: 'avoid',
  bracketSameLine: true,
  bracketSpacing: false,
  printWidth: 80,
  singleQuote: true,
  trailingComma: 'all',
};
