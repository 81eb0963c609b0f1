const { withAndroidManifest } = require('expo/config-plugins');

const GMAIL = 'com.google.android.gm';

/** react-native-share composes in Gmail, and Android hides an app that the manifest does not name. */
module.exports = (config) =>
  withAndroidManifest(config, (android) => {
    const queries = (android.modResults.manifest.queries ??= []);
    const packages = queries.flatMap((query) => query.package ?? []);
    if (!packages.some(({ $ }) => $['android:name'] === GMAIL)) {
      queries.push({ package: [{ $: { 'android:name': GMAIL } }] });
    }
    return android;
  });
