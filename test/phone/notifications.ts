// `system` on the mock is the phone's side: its permission, its bookings and what has arrived.
jest.mock('expo-notifications', () => {
  const { NotificationSystem } = jest.requireActual('@/dev/headless/notifications');
  const system = Object.assign(new NotificationSystem(() => Date.now()), { granted: false });
  return {
    ...system.module,
    system,
    setNotificationChannelAsync: jest.fn(system.module.setNotificationChannelAsync),
    requestPermissionsAsync: jest.fn(async () => ({ granted: (system.granted = true) })),
    setNotificationHandler: jest.fn(),
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  };
});

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  BackgroundTaskStatus: { Restricted: 1, Available: 2 },
  getStatusAsync: jest.fn(async () => 2),
  registerTaskAsync: jest.fn(async () => {}),
}));
