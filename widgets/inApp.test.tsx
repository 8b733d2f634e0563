import { act, screen } from 'expo-router/testing-library';

import { moveFavourite } from '@/storage/favourites';
import { changeSettings } from '@/storage/settings';
import { open, phone, press, settle } from '@/test/renderApp';
import { placeWidgets, seeWidget } from '@/test/widgets';

async function openWithWidgets(path) {
  placeWidgets();
  phone.scenario = { tempC: -3.4, windMs: 5, warningLevel: 2 };
  await open(path);
  await settle(2000);
}

async function change(action) {
  act(() => void action());
  await settle();
}

test('acceptance check 4: after the switch to km/h, the widgets say 18 km/h', async () => {
  await openWithWidgets('/');
  expect(screen.getAllByLabelText(/^Wind 5 metres per second/)[0]).toBeVisible();
  for (const kind of ['wide', 'large']) {
    expect(seeWidget(kind).words).toContainEqual(expect.stringMatching(/^5 m\/s, gusts/));
  }

  for (const name of ['Settings', /^Wind.*m\/s/, 'km/h']) await press(name);

  for (const kind of ['wide', 'large']) {
    const { words } = seeWidget(kind);
    expect(words).toContainEqual(expect.stringMatching(/^18 km\/h, gusts/));
    expect(words.join()).not.toContain('m/s');
  }
});

test('the widgets follow each choice at once', async () => {
  await openWithWidgets('/');
  const warnings = () => seeWidget('large').words.filter((text) => text.endsWith('level 2'));
  expect(warnings()).toHaveLength(0);

  await change(() => changeSettings({ counties: ['harju'] }));
  expect(warnings()).toHaveLength(1);
  await change(() => moveFavourite('voru', 0));
  expect(seeWidget('small').words[0]).toBe('Võru');
  await change(() => changeSettings({ nearestRoadId: 'Adavere' }));
  expect(seeWidget('road').words[0]).toBe('Adavere, road');
  await change(() => changeSettings({ theme: 'dark' }));
  expect(seeWidget('small').ground).toBe('#000000');
  await change(() => changeSettings({ language: 'ru' }));
  expect(seeWidget('small').words[0]).toBe('Выру');
});
