// A Nation sets these two when it builds its own phone apps.
const name = process.env.APP_NAME ?? "Community News";
const id = process.env.APP_ID ?? "org.example.communitynews";
const INDIGO = "#1D1283";

module.exports = {
  name,
  slug: "tribal-community-news",
  version: require("../package.json").version,
  scheme: "tribalnews",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    // Lets an alert through a Focus mode.
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    // The share sheet's "Save Image" needs it.
    infoPlist: { NSPhotoLibraryAddUsageDescription: "Pictures that you save go to your photos." },
  },
  android: {
    package: id,
    // A cloud backup would copy restricted posts and drafts off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: INDIGO },
    // Libraries ask for these, but the pickers and the connection check work without them.
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.ACCESS_WIFI_STATE",
    ],
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    "./plugins/withoutCloudBackup",
    "expo-background-task",
    ["expo-notifications", { icon: "./assets/mark.png", color: INDIGO }],
    [
      "expo-calendar",
      {
        calendarPermission: "Events that you choose are added to your calendar.",
        remindersPermission: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Photos that you choose are sent to the band office.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/mark.png", imageWidth: 200, backgroundColor: INDIGO },
    ],
    ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: false }],
  ],
};
