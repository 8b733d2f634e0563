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

// The map and its markers as plain views that keep their props. Their commands are spies.
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const commands = { animateCamera: jest.fn(), redraw: jest.fn() };

  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => commands);
    return <View {...props} />;
  }
  function Marker({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ redraw: () => commands.redraw(props.identifier) }));
    return <View testID={`marker-${props.identifier}`} {...props} />;
  }
  return { __esModule: true, default: MapView, Marker, commands };
});
