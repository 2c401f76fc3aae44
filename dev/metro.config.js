const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const rootConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// Without this, Metro neither finds nor watches src/ and node_modules/.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.blockList = rootConfig.resolver.blockList;

module.exports = config;
