// Listed first in app.json, since Expo applies manifest changes in reverse order and this one mends the others'.

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const PERMISSIONS = {
  FOREGROUND_SERVICE: {},
  FOREGROUND_SERVICE_CONNECTED_DEVICE: {},
  POST_NOTIFICATIONS: {},
  WAKE_LOCK: {},
  // The Bluetooth library's own option for this would also take location away from location columns.
  BLUETOOTH_SCAN: { 'android:usesPermissionFlags': 'neverForLocation' },
  BLUETOOTH: { 'android:maxSdkVersion': '30' },
  BLUETOOTH_ADMIN: { 'android:maxSdkVersion': '30' },
  // The image picker won't open the camera without it before Android 10.
  WRITE_EXTERNAL_STORAGE: { 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' },
};

// A permission alone makes stores hide the app from phones without the hardware.
const OPTIONAL_HARDWARE = ['bluetooth', 'bluetooth_le', 'camera', 'camera.autofocus', 'location', 'microphone', 'nfc'];

function put(elements = [], name, attributes) {
  const others = elements.filter((element) => element.$['android:name'] !== name);
  return [...others, { $: { 'android:name': name, ...attributes } }];
}

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    for (const [name, attributes] of Object.entries(PERMISSIONS)) {
      manifest['uses-permission'] = put(manifest['uses-permission'], `android.permission.${name}`, attributes);
    }
    for (const name of OPTIONAL_HARDWARE) {
      manifest['uses-feature'] = put(manifest['uses-feature'], `android.hardware.${name}`, {
        'android:required': 'false',
      });
    }
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = put(application.service, SERVICE, { 'android:foregroundServiceType': 'connectedDevice' });
    return mod;
  });
