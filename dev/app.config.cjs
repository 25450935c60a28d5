require('tsx/cjs');

module.exports = require('../mobile/app.config.ts').default;
