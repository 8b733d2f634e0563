// What the screens ask of a headless phone. Timers are fake, so a stalled request costs no time.
import { findStation } from '@/weather/stations';

export const settle = (ms = 20) => jest.advanceTimersByTimeAsync(ms);

/** Starts the app anew, and waits until it has read what is stored. */
export async function launch(phone) {
  await settle();
  phone.kill();
  await phone.app.openStorage();
  return phone.app;
}

/** For someone in Pärnu. The archive's query is only watched. */
export const queriesOf = (app) => ({
  observations: app.observationsQuery,
  forecast: app.forecastQuery,
  wording: app.wordingQuery('ru'),
  warnings: app.warningsQuery,
  hourly: app.hourlyQuery(findStation('parnu')),
  archive: app.archiveQuery,
  road: app.roadQuery,
  cameras: app.camerasQuery({ id: 'Adavere' }),
  air: app.airQuery('33'),
});

/** Asks every source at once. Gives the error of each that failed. */
export async function askAll({ app, now }) {
  async function askArchive() {
    // Its failure is not shown, and so goes no further than the source.
    const source = jest.spyOn(app.sources.archive, 'fetch');
    await app.completeArchive({ stationId: 'parnu', measuredAt: new Date(now).toISOString() });
    return source.mock.results.at(-1).value;
  }

  const errors = {};
  const requests = Object.entries(queriesOf(app)).map(([name, query]) =>
    (name === 'archive' ? askArchive() : app.queryClient.fetchQuery(query)).catch(
      (error) => (errors[name] = error),
    ),
  );
  await settle(10_000);
  await Promise.all(requests);
  return errors;
}

// A Response reads its body through these two.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
