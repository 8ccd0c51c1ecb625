module.exports = {
  presets: [
    // zustand's middleware uses import.meta, which a plain script tag cannot run.
    ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
    'nativewind/babel',
  ],
  // Bundles only the Paper components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
