/** The Expo configuration, shared by the production entry here and the dev entry in `dev/`. */

const { join, relative } = require('node:path');

const { version } = require('./package.json');

const NAVY = '#17335C';
const KOREAN_NAME = '사건의 갈림길';

module.exports = ({ projectRoot }) => {
  // Expo resolves paths from the entry's folder, which is not always this one.
  const file = (path) => `./${relative(projectRoot, join(__dirname, path))}`;
  return {
    name: 'Casefork',
    slug: 'casefork',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: file('assets/icon.png'),
    locales: {
      ko: { ios: { CFBundleDisplayName: KOREAN_NAME }, android: { app_name: KOREAN_NAME } },
    },
    ios: {
      bundleIdentifier: 'app.casefork',
      supportsTablet: true,
      infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
    },
    android: {
      package: 'app.casefork',
      allowBackup: false,
      adaptiveIcon: { foregroundImage: file('assets/mark.png'), backgroundColor: NAVY },
      blockedPermissions: [
        // NetInfo asks for this to name the Wi-Fi network, and does without it.
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    web: { favicon: file('assets/icon.png'), themeColor: NAVY },
    plugins: [
      [
        'expo-splash-screen',
        { image: file('assets/mark.png'), imageWidth: 200, backgroundColor: NAVY },
      ],
      ['expo-localization', { supportedLocales: ['ko', 'en'] }],
      file('plugins/withoutBackup.js'),
    ],
    experiments: { reactCompiler: true },
  };
};
