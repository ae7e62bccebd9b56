module.exports = { extends: '../mobile/babel.config.js' };
