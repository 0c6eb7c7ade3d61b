const { getDefaultConfig } = require('expo/metro-config');

// The dev entry shares this file, so the project root is the directory in which Expo runs.
const config = getDefaultConfig(process.cwd());

// A module is evaluated on its first use, which keeps unopened screens out of the cold start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
