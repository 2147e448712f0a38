module.exports = require('@jarang/app/app.config.js');
