import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import {
  askForNotifications,
  type Channel,
  notificationsAllowed,
} from '@/background/notificationPermission';

interface Permission {
  blocked: boolean;
  ask: (channel: Channel) => void;
}

/** Looks again on each return to the app, as the user may have been to the system's settings. */
export function useNotificationPermission(): Permission {
  const [allowed, setAllowed] = useState<boolean>();

  useEffect(() => {
    const look = (): void => void notificationsAllowed().then(setAllowed, () => setAllowed(false));
    look();
    const listener = AppState.addEventListener('change', (state) => state === 'active' && look());
    return () => listener.remove();
  }, []);

  function ask(channel: Channel): void {
    setAllowed(undefined);
    askForNotifications(channel).then(setAllowed, () => setAllowed(false));
  }

  return { blocked: allowed === false, ask };
}
