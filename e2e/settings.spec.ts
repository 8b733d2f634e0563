import { expect, test } from './app';

for (const [locale, name] of [
  ['et-EE', 'Eesti'],
  ['ru-RU', 'Русский'],
  ['fi-FI', 'English'],
]) {
  test.describe(() => {
    test.use({ locale });
    test(`a device in ${locale} starts in ${name}`, async ({ app }) => {
      await app.open('/', { stations: null });
      await expect(app.role('radio', name)).toBeChecked();
    });
  });
}

test('the theme follows the system until one is chosen', async ({ app, page }) => {
  await app.open();
  await expect(app.role('heading', 'Tallinn-Harku')).toHaveCSS('color', 'rgb(0, 0, 0)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(app.role('heading', 'Tallinn-Harku')).toHaveCSS('color', 'rgb(255, 255, 255)');
  await app.choose('Theme', 'Light');
  await expect(app.role('heading', 'Settings')).toHaveCSS('color', 'rgb(0, 0, 0)');
});

test('counties, toggles and the morning time survive a restart', async ({ app, page }) => {
  await app.open('/settings');
  await app.press('Home counties: None');
  for (const county of ['Harju', 'Saare', 'Pärnu', 'Saare'])
    await app.role('switch', county).click();
  await app.press('Back');
  await app.role('switch', 'Sea warnings').click();
  await app.role('switch', 'Morning summary').click();
  await app.press('at 07:00');
  await app.role('combobox', 'Hour').selectOption('06');
  await app.role('combobox', 'Minute').selectOption('45');
  expect(app.asked('observations', 'forecast')).toBe(2);

  await page.reload();
  await expect(app.role('button', 'Home counties: Harju, Pärnu')).toBeVisible();
  await expect(page.getByRole('switch', { checked: true })).toHaveText([
    'Sea warnings',
    'Morning summary',
  ]);
  await expect(app.role('button', 'at 06:45')).toBeVisible();
});

test('About has the notice and credits the agency', async ({ app }) => {
  await app.open();
  await app.press('Settings', 'About');
  await expect(app.text(/independent of its data providers.*for information only/)).toBeVisible();
  await expect(app.role('link', 'ilmateenistus.ee')).toBeVisible();
  await expect(app.text('Sample data')).toHaveCount(0);
});

for (const path of ['/nowhere', '/station/atlantis']) {
  test(`a link to ${path} leads back to the weather`, async ({ app }) => {
    await app.open(path);
    await app.press('Go to the weather');
    await expect(app.role('heading', 'Tallinn-Harku')).toBeVisible();
  });
}
