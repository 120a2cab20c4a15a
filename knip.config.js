module.exports = {
  ignoreBinaries: ['pg_restore'],
  workspaces: {
    '.': {
      entry: [
        '*.config.js',
        'plugins/*.js',
        'src/screens/admin/places/import/ListImportScreen.js',
        'src/screens/admin/settings/OrgSettingsScreen.js',
        'bench/**/*.mjs',
        'test/**/*.{test,spec}.{js,mjs}',
        'test/together.mjs',
        'test/fixtures/*.mjs',
        'test/app/core/simulation/inMemory.mjs',
      ],
      project: ['*.{js,mjs}', '{src,assets,plugins,test,bench}/**/*.{js,mjs}'],
      // The app's configuration refuses to load without a build's settings; it uses these.
      // The first is React Native's own polyfill, on which the phone tests run.
      expo: false,
      ignoreDependencies: [
        'abort-controller',
        'expo-build-properties',
        'expo-dev-client',
        'expo-modules-core',
        'expo-splash-screen',
        'expo-system-ui',
      ],
    },
    backend: {
      entry: ['scripts/*.js', 'test/**/*.test.js'],
      // Read as files.
      ignoreDependencies: ['@expo-google-fonts/.+', '@fontsource.+', '@tesseract.js-data/.+'],
    },
    domain: { entry: ['**/*.test.js'] },
    dev: { entry: ['scripts/*.mjs'], ignoreDependencies: ['maplibre-gl', 'react-native-web'] },
  },
};
