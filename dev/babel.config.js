module.exports = require('../client/babel.config');
