const { version } = require('./package.json');

const CHARCOAL = '#2e2e2e';
const LOCATION_USE = 'Cordon shows your position on the map and guides you to the incident.';

// Libraries ask for these, and Cordon uses none of them.
const BLOCKED = [
  'ACTIVITY_RECOGNITION',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
  'WRITE_SETTINGS',
];

function setting(name, pattern, advice) {
  const value = process.env[name] ?? '';
  if (!pattern.test(value)) throw new Error(`Set ${name} to ${advice}.`);
  return value;
}

module.exports = () => {
  const mapboxToken = setting(
    'MAPBOX_TOKEN',
    /^pk\.\S+$/,
    'a public Mapbox token, which starts with "pk."',
  );
  const backendUrl = setting(
    'BACKEND_URL',
    /^https:\/\/\S+$/,
    'the https:// address of your Cordon server',
  );
  const appId = process.env.APP_ID ?? 'org.cordon.app';
  return {
    name: 'Cordon',
    slug: 'cordon',
    version,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    userInterfaceStyle: 'dark',
    backgroundColor: CHARCOAL,
    ios: {
      bundleIdentifier: appId,
      supportsTablet: true,
      infoPlist: {
        // Directions are spoken while the screen is off.
        UIBackgroundModes: ['audio'],
        NSLocalNetworkUsageDescription: "Cordon syncs with your organization's server.",
      },
    },
    android: {
      package: appId,
      allowBackup: false,
      adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: CHARCOAL },
      // Positions reach a background task as persisted jobs, which Android refuses without this.
      permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
      blockedPermissions: BLOCKED.map((name) => `android.permission.${name}`),
    },
    plugins: [
      '@rnmapbox/maps',
      [
        'expo-splash-screen',
        { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: CHARCOAL },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_USE,
          isAndroidForegroundServiceEnabled: true,
          isIosBackgroundLocationEnabled: true,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // The library links the motion API, and Apple refuses such a build without a text.
          motionUsagePermission: 'Cordon uses the motion sensors to keep its compass level.',
        },
      ],
      ['expo-sensors', { motionPermission: false }],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      ['expo-secure-store', { configureAndroidBackup: false }],
      ['expo-local-authentication', { faceIDPermission: 'Cordon unlocks with Face ID.' }],
      [
        'expo-build-properties',
        {
          android: { packagingOptions: { pickFirst: ['**/libc++_shared.so'] } },
          // An app built with Xcode 27 launches only with the scene life cycle.
          ios: { enableSceneSupport: true },
        },
      ],
      './plugins/withQueueRoom.js',
      ['./plugins/withServerAuthority.js', { host: new URL(backendUrl).hostname }],
      './plugins/withoutBackgroundFetch.js',
    ],
    extra: { backendUrl: backendUrl.replace(/\/+$/, ''), mapboxToken },
  };
};
