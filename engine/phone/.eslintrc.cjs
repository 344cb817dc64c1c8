// React Native's Babel preset hands the codegen specs to a parser that returns
// no tokens, which ESLint requires.
module.exports = {
  parserOptions: {
    requireConfigFile: false,
    babelOptions: {configFile: false, parserOpts: {plugins: ['flow']}},
  },
};
