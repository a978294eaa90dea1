const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Shared domain code then resolves big.js and date-fns from the app's packages, once.
config.resolver.blockList = [config.resolver.blockList, /[\\/]server[\\/]node_modules[\\/]/].flat();

module.exports = config;
