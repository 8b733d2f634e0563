// System notifications are for the phone, so a browser has no permission to ask for.

export async function notificationsAllowed(): Promise<boolean> {
  return true;
}

export const askForNotifications = notificationsAllowed;
