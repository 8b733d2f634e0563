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
  noAreas: 'Pick a home county to get these.',
  phoneOnly: 'Notifications arrive only in the phone app.',
} as const;
