import { focusManager } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { favourites } from '@/storage/favourites';
import { settings } from '@/storage/settings';
import type { StoredState } from '@/storage/storedValue';
import { watchForWidgets } from '@/widgets';

import { rebook, refresh } from '.';
import { registerRefreshTask } from './task';

/** By then the screen is drawn and has started its own requests, which the run then shares. */
const AFTER_OPENING_MS = 1000;
const EVERY_MS = 30 * millisecondsInMinute;

function rebookOnChange(state: StoredState<unknown>, before: StoredState<unknown>): void {
  if (state.value !== before.value) void rebook();
}

/** Does the background's work for the open app, where Android skips it. Returns a way to stop. */
export function workWhileOpen(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopWidgets: (() => void) | undefined;

  function runNow(): void {
    timer = setTimeout(runNow, EVERY_MS);
    stopWidgets ??= watchForWidgets();
    // At every opening, as an update or a restore can lose the task. The app works without it.
    registerRefreshTask().catch(() => undefined);
    void refresh('app');
  }

  function follow(focused: boolean): void {
    clearTimeout(timer);
    if (focused) timer = setTimeout(runNow, AFTER_OPENING_MS);
  }

  follow(focusManager.isFocused());
  const stops = [
    focusManager.subscribe(follow),
    settings.store.subscribe(rebookOnChange),
    favourites.store.subscribe(rebookOnChange),
  ];
  return () => {
    clearTimeout(timer);
    stopWidgets?.();
    stops.forEach((stop) => stop());
  };
}
