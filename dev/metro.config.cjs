const { getDefaultConfig } = require('expo/metro-config');
const { cacheVersion } = require('../mobile/metro.config');

module.exports = { ...getDefaultConfig(__dirname), cacheVersion };
