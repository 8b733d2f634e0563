import { plain, reader } from '@/test/wording';

import { noteLines } from './entryWords';

jest.mock('expo-localization', () => ({}));

const NOTE = {
  sources: [
    { source: 'observations', failure: 'timeout' },
    { source: 'forecast' },
    { source: 'warnings', failure: 'status', status: 429 },
    { source: 'road' },
    { source: 'air', failure: 'timeout' },
  ],
  alerts: [
    { kind: 'warning', outcome: 'sent' },
    { kind: 'warning', outcome: 'sent' },
    { kind: 'morning', outcome: 'booked', bookedFor: '2027-01-08T05:30:00Z' },
  ],
  unknownRoadWord: '$t(common.back) {{word}}',
};

const wordsIn = (language) =>
  noteLines(reader(language), NOTE, Date.parse('2027-01-07T12:00Z')).map(plain);

test('one note is worded in the language of the moment', () => {
  expect(wordsIn('en')).toEqual([
    'Updated: forecast, roads.',
    'Not updated: observations, air quality (no answer in time).',
    'Not updated: warnings (server error 429).',
    'Sent: warning ×2.',
    'Scheduled: morning summary (Fri 8 Jan, 07:30).',
    'Unconfirmed code from the road station: “$t(common.back) {{word}}”.',
  ]);
  expect(wordsIn('ru')[0]).toBe('Обновлено: прогноз, дороги.');
});
