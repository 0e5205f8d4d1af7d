import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { listMapAppSchemes } from '../src/services/externalLinks/mapApps';

/** Adds the map apps to `<queries>`: Android 11 and later hide every app that is not listed. */
export const withMapAppQueries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    // Prebuild may run again on a manifest that it has already changed.
    const declaredSchemes = manifest.queries
      .flatMap((query) => query.intent ?? [])
      .flatMap((intent) => intent.data ?? [])
      .map((data) => data.$['android:scheme']);
    const intents = listMapAppSchemes('android')
      .filter((scheme) => !declaredSchemes.includes(scheme))
      .map((scheme) => ({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      }));
    if (intents.length > 0) {
      manifest.queries.push({ intent: intents });
    }
    return manifestConfig;
  });
