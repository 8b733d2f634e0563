// Stand-ins for the two widget libraries' native halves. All their JavaScript is the real thing.

/** By widget name: where Android has placed one, and what each platform was last handed. */
const mockHomeScreen = { sizes: {}, pictures: {}, timelines: {}, handOvers: 0, inExpoGo: false };

export const homeScreen = mockHomeScreen;

jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => mockHomeScreen.inExpoGo,
  getExpoGoProjectConfig: () => null,
}));

function mockNativeModule(members) {
  if (mockHomeScreen.inExpoGo) throw new Error('Cannot find native module');
  return members;
}

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: mockNativeModule({
    async getWidgetInfo(widgetName) {
      const size = mockHomeScreen.sizes[widgetName];
      return size ? [{ widgetName, widgetId: 1, ...size }] : [];
    },
    drawWidgetById(pictures, widgetName) {
      mockHomeScreen.pictures[widgetName] = pictures;
      mockHomeScreen.handOvers += 1;
    },
  }),
}));

jest.mock('expo-widgets/build/ExpoWidgets', () =>
  mockNativeModule({
    Widget: function (name, layout) {
      this.updateTimeline = (entries) => {
        mockHomeScreen.timelines[name] = { layout, entries };
        mockHomeScreen.handOvers += 1;
      };
    },
  }),
);
