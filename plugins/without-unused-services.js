const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const UNUSED_SERVICES = [
  // A foreground service for background tracking; the app takes single fixes while it is open.
  'expo.modules.location.services.LocationTaskService',
  // Receives push messages; reminders are local notifications.
  'expo.modules.notifications.service.ExpoFirebaseMessagingService',
];

/** Keeps Gradle from merging `UNUSED_SERVICES` from the libraries' manifests into the app's. */
module.exports = function withoutUnusedServices(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => !UNUSED_SERVICES.includes(service.$['android:name']),
    );
    application.service = [
      ...otherServices,
      ...UNUSED_SERVICES.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
    ];
    return manifestConfig;
  });
};
