import { isRunningInExpoGo } from 'expo';
import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { refresh } from '.';

/** The system keeps a registered task's interval, so a new interval needs a new name. */
const TASK = 'selge.refresh';
const INTERVAL_MINUTES = 30;

/** For the entry file: when the system starts the app for the task, no route is loaded. */
export function defineRefreshTask(): void {
  if (isRunningInExpoGo()) return;
  defineTask(TASK, async () => {
    const { result } = await refresh('system');
    return result === 'error' ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  });
}

/** Changes nothing while the task is registered. Expo Go and simulators have no tasks. */
export async function registerRefreshTask(): Promise<void> {
  if ((await getStatusAsync()) !== BackgroundTaskStatus.Available) return;
  await registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
