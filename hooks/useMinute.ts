import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function currentMinute(): number {
  return Math.floor(Date.now() / millisecondsInMinute) * millisecondsInMinute;
}

function subscribe(notify: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function tick(): void {
    clearTimeout(timer);
    timer = setTimeout(tick, currentMinute() + millisecondsInMinute - Date.now());
    notify();
  }
  tick();
  // Timers stand still in the background.
  const wakeUp = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    wakeUp.remove();
  };
}

/** The start of the present minute, in milliseconds. Renders again as each one begins. */
export function useMinute(): number {
  return useSyncExternalStore(subscribe, currentMinute);
}
