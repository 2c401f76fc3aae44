const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const IGNORED_DIRECTORIES = ['server', 'build', 'dist', 'bench', 'test-results', 'screenshots'];

const config = getDefaultConfig(__dirname);

config.resolver.blockList.push(...IGNORED_DIRECTORIES.map((name) => new RegExp(`^${path.join(__dirname, name)}/`)));

// Evaluates a module at its first use, so that start-up pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
