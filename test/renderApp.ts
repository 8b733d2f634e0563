// Renders the whole app as a phone does, on the stand-in's feeds, from a clean state in each test.
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { startUp } from '@/features/shell/startUp';
import { addFavourite, favourites } from '@/storage/favourites';
import { queryClient } from '@/storage/queryClient';
import { changeSettings, settings } from '@/storage/settings';

import { sampleFetch } from './sampleFetch';

const DEFAULTS = settings.get();

export const phone = { scenario: {} };

export const settle = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name) {
  fireEvent.press(screen.getAllByLabelText(name)[0]);
  await settle();
}

export async function open(initialUrl, stations = ['tallinn-harku', 'voru']) {
  stations.forEach(addFavourite);
  changeSettings({ onboarded: stations.length > 0 });
  renderRouter('./app', { initialUrl });
  await settle();
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-07T14:32+02:00') });
  phone.scenario = {};
  globalThis.fetch = jest.fn(sampleFetch(() => phone.scenario));
  await startUp();
  settings.set(DEFAULTS);
  favourites.set([]);
  queryClient.clear();
  jest.spyOn(console, 'error').mockClear();
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());
