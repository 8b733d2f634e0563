import { useState } from 'react';

/** Runs an action for the user, and tells whether it is still under way. */
export function useAction(action: () => Promise<unknown>): [busy: boolean, start: () => void] {
  const [busy, setBusy] = useState(false);

  function start(): void {
    if (busy) return;
    setBusy(true);
    void action().finally(() => setBusy(false));
  }

  return [busy, start];
}
