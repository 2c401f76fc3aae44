const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const IGNORED_DIRECTORIES = ['server', 'build', 'dist', 'bench', 'test-results', 'screenshots'];

const config = getDefaultConfig(__dirname);

config.resolver.blockList.push(...IGNORED_DIRECTORIES.map((name) => new RegExp(`^${path.join(__dirname, name)}/`)));

module.exports = config;
