const path = require('node:path');
const clientConfig = require('../client/tailwind.config');

module.exports = { ...clientConfig, content: [...clientConfig.content, path.join(__dirname, 'client/**/*.tsx')] };
