const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Browser bundles inline API_URL, which is not part of Metro's cache key.
if (process.env.API_URL) config.cacheVersion = process.env.API_URL;

module.exports = config;
