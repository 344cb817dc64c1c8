const path = require('node:path');

module.exports = {
  dependencies: {
    'unsung-engine': {root: path.join(__dirname, 'engine')},
  },
};
