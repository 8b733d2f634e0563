const {
  AndroidConfig,
  withInfoPlist,
  withPlugins,
  withStringsXml,
} = require('expo/config-plugins');

const { android: english } = require('../i18n/en/system.json');
const kinds = require('../widgets/kinds.json');
const withExtensionResources = require('./withExtensionResources');

const FONTS = [
  '@expo-google-fonts/libre-franklin/400Regular/LibreFranklin_400Regular.ttf',
  'weather-icons2/font/weathericons-regular-webfont.ttf',
].map((font) => require.resolve(font));

const androidWidget = ([kind, { name, android }]) => ({
  name,
  label: `@string/widget_${kind}_name`,
  description: `@string/widget_${kind}_about`,
  ...android,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: 30 * 60 * 1000,
});

const iosWidget = ([kind, { name, family }]) => ({
  name,
  displayName: english[`widget_${kind}_name`],
  description: english[`widget_${kind}_about`],
  ios: { supportedFamilies: [family], contentMarginsDisabled: true },
});

/** Expo writes each language's strings, but not those for a phone set to any other. */
const withDefaultStrings = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(english).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

/** expo-widgets declares Live Activities, and Selge has none. */
const withoutLiveActivities = (config) =>
  withInfoPlist(config, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return mod;
  });

/** Adds the widgets of widgets/kinds.json to both platforms. Mods run in reverse order. */
module.exports = (config) =>
  withPlugins(config, [
    withDefaultStrings,
    [
      'react-native-android-widget',
      { fonts: FONTS, widgets: Object.entries(kinds).map(androidWidget) },
    ],
    withoutLiveActivities,
    [withExtensionResources, { fonts: FONTS }],
    [
      'expo-widgets',
      {
        bundleIdentifier: `${config.ios.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${config.ios.bundleIdentifier}`,
        widgets: Object.entries(kinds).map(iosWidget),
      },
    ],
  ]);
