const { join } = require('node:path');

module.exports = (api) => {
  api.cache(true);
  return {
    // React Compiler adds a hook to each component, and widgets are drawn outside React, where hooks throw.
    presets: [['babel-preset-expo', { 'react-compiler': { sources: [join(__dirname, 'src')] } }]],
    // Bundles only the Paper parts that are imported.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
