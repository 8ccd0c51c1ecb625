const { version } = require('./package.json');

const serverUrl = process.env.SERVER_URL?.trim().replace(/\/+$/, '').toLowerCase() || undefined;
if (serverUrl && !/^https?:\/\/[^\s/]+$/.test(serverUrl))
  throw new Error('SERVER_URL needs a scheme and a host, as in http://192.168.0.10:4000.');

module.exports = {
  name: 'Group Savings',
  slug: 'group-savings',
  scheme: 'groupsavings',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  ios: { bundleIdentifier: 'app.groupsavings' },
  android: {
    package: 'app.groupsavings',
    // The offline cache holds balances and account numbers.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './src/assets/icon.png', backgroundColor: '#6D28D9' },
  },
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: './src/assets/icon.png',
    themeColor: '#6D28D9',
  },
  plugins: [
    'expo-router',
    'expo-secure-store',
    'expo-notifications',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    [
      'expo-image-picker',
      {
        photosPermission: '글에 넣을 사진을 고를 때 사용해요. Used to add pictures to your posts.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
  // Only the web export sets a base path: it would leak into the phones' bundle addresses.
  experiments: { baseUrl: process.env.WEB_BASE_PATH },
  extra: { serverUrl },
};
