import type { ConfigContext } from 'expo/config';

/** Adds to app.json what depends on the build's environment. */
export default function withBuildSettings({ config }: ConfigContext): ConfigContext['config'] {
  const android = process.env.GOOGLE_MAPS_ANDROID_KEY?.trim() || undefined;
  const ios = process.env.GOOGLE_MAPS_IOS_KEY?.trim() || undefined;
  return {
    ...config,
    plugins: [
      ...(config.plugins ?? []),
      './plugins/withWidgets',
      './plugins/withoutBackgroundFetch',
      ['react-native-maps', { androidGoogleMapsApiKey: android, iosGoogleMapsApiKey: ios }],
    ],
    // Android crashes when a map mounts without a key, so the app must know whether it has one.
    extra: { ...config.extra, hasMapKey: { android: Boolean(android), ios: Boolean(ios) } },
  };
}
