export const notifications = {
  title: 'Notifications',
  warningPushOn: 'New warnings',
  morningOn: 'Morning summary',
  frostOn: 'Night frost',
  roadOn: 'Slippery roads',
  airOn: 'Bad air',
  at: 'at {{clock}}',
  hour: 'Hour',
  minute: 'Minute',
  blocked: 'Notifications from Selge are blocked in the system settings.',
  notSentYet:
    'This version saves your choices, but does not show warnings or send notifications yet.',
} as const;
