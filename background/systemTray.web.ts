import type { Tray } from './tray';

/** System notifications are for the phone: a browser allows none, so none counts as sent. */
export const tray: Tray = {
  allows: async () => false,
  ask: async () => undefined,
  post: () => Promise.reject(new Error('A browser has no system notifications.')),
  cancel: async () => undefined,
  bookedIds: async () => [],
  shown: async () => [],
  listen: () => () => undefined,
};
