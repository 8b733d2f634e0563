// Stand-ins for the native modules that jest-expo leaves without behaviour.

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => {}),
}));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

// Reanimated's mock lacks what this library calls. The browser tests cover dragging.
jest.mock('react-native-sortables', () => {
  const { Fragment } = jest.requireActual('react');
  return {
    Grid: ({ data, renderItem }) =>
      data.map((item, index) => <Fragment key={item.id}>{renderItem({ item, index })}</Fragment>),
    Handle: ({ children }) => children,
  };
});

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
