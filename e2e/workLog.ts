import { expect } from './app';

export const runs = (app) => app.role('listitem');
export const notifications = (app) => app.role('log').getByRole('article');

/** Opens the work log in calm weather, and waits for the run that opening the app starts. */
export async function openLog(app, settings, now) {
  app.scenario = { nightMinC: 8 };
  await app.open('/settings/work-log', { settings: { counties: ['harju'], ...settings }, now });
  await expect(runs(app)).toHaveCount(1);
}

export async function runNow(app, scenario) {
  const before = await runs(app).count();
  app.scenario = scenario;
  await app.press('Run now');
  await expect(runs(app)).toHaveCount(before + 1);
}
