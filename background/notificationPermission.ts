import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

export interface Channel {
  id: string;
  /** As Android's settings show it. */
  name: string;
}

export async function notificationsAllowed(): Promise<boolean> {
  return (await getPermissionsAsync()).granted;
}

/** Shows the system's prompt, unless the user has already answered it for good. */
export async function askForNotifications({ id, name }: Channel): Promise<boolean> {
  // Android shows no prompt to an app that has no channel.
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(id, { name, importance: AndroidImportance.DEFAULT });
  }
  return (await requestPermissionsAsync()).granted;
}
