import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import * as v from 'valibot';

import { FeedError } from '@/sources/feedError';

import { queryClient } from '../queryClient';
import { mustWait } from './wait';

const FORBIDDEN = 403;
const THROTTLED = 429;
const FIRST_PAUSE_MS = 10 * millisecondsInMinute;
const LONGEST_PAUSE_MS = 12 * millisecondsInHour;

/** MET Norway turns away the app, not a place, so one pause holds for every station. */
export const PauseSchema = v.object({
  until: v.number(),
  /** How many times in a row the app has been turned away. */
  refusals: v.number(),
  /** After a 403 the app does not ask again by itself, even when the pause is over. */
  forbidden: v.boolean(),
});

type Pause = v.InferOutput<typeof PauseSchema>;

// It is kept in the query cache, and so outlasts a restart.
const KEY = ['hourlyPause'];
const NO_PAUSE: Pause = { until: 0, refusals: 0, forbidden: false };

const pause = (): Pause => queryClient.getQueryData<Pause>(KEY) ?? NO_PAUSE;
const setPause = (next: Pause): void => void queryClient.setQueryData(KEY, next);

/** When the pause ends, if there is one now. */
export function pausedUntil(now: number): number | undefined {
  return mustWait(pause().until, now) ? pause().until : undefined;
}

/** The user has asked for another try. A pause that is under way still holds. */
export function allowAnotherTry(): void {
  if (pause().forbidden) setPause({ ...pause(), forbidden: false });
}

/** Makes a request to MET Norway unless it has turned the app away. Each refusal doubles the pause. */
export async function unlessPaused<T>(request: () => Promise<T>): Promise<T> {
  const { refusals, forbidden } = pause();
  if (forbidden || pausedUntil(Date.now())) {
    throw new FeedError('status', 'the provider has turned the app away');
  }
  try {
    const reply = await request();
    if (refusals > 0) setPause(NO_PAUSE);
    return reply;
  } catch (error) {
    const status = error instanceof FeedError ? error.status : undefined;
    if (status === FORBIDDEN || status === THROTTLED) {
      setPause({
        until: Date.now() + Math.min(FIRST_PAUSE_MS * 2 ** refusals, LONGEST_PAUSE_MS),
        refusals: refusals + 1,
        forbidden: status === FORBIDDEN,
      });
    }
    throw error;
  }
}
