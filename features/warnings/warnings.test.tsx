import { onlineManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { RefreshControl } from 'react-native';

import { HAZARD_COLOURS } from '@/components/theme';
import { warningsHtml } from '@/dev/standIn/warnings';
import { WARNINGS_URL } from '@/sources/agency/warnings';
import { queryClient } from '@/storage/queryClient';
import { changeSettings } from '@/storage/settings';
import { open, phone, press, settle } from '@/test/renderApp';

const ALL_CLEAR = 'No active warnings for your counties.';
const UNREAD = 'Some warnings could not be read. They may apply to your area.';
const UNCHECKED = /warnings could not be checked/;

const requests = () => fetch.mock.calls.filter(([url]) => url === WARNINGS_URL).length;

async function storeEmptyReply() {
  queryClient.setQueryData(['warnings'], []);
  await queryClient.invalidateQueries();
}

beforeEach(() => changeSettings({ counties: ['harju'] }));

test('the dot appears while another tab is open, at one request a refresh', async () => {
  await open('/');
  await press('Forecast');
  expect(screen.queryByTestId('warning-dot')).toBeNull();

  phone.scenario = { warningLevel: 2 };
  await settle(10 * 60_000);
  expect(screen.getByLabelText('Warnings, 1 active')).toBeVisible();
  expect(screen.getByTestId('warning-dot')).toHaveStyle({ backgroundColor: HAZARD_COLOURS[2] });
  expect(requests()).toBe(2);
});

test('an advance notice is upcoming, and gives no dot', async () => {
  phone.scenario = { warningLevel: 1, warningInHours: 20, warningStage: 'advance' };
  await open('/warnings');
  for (const text of [ALL_CLEAR, 'Upcoming', 'Tomorrow 10:00–22:00', /^Advance notice/]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(screen.queryByTestId('warning-dot')).toBeNull();
});

test('a failed pull takes the all-clear away', async () => {
  await open('/warnings');
  expect(screen.getByText(ALL_CLEAR)).toBeVisible();

  phone.scenario = { warnings: 'html' };
  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await settle();
  expect(screen.getByText(UNCHECKED)).toBeVisible();
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
});

test.each([
  ['tartu', [ALL_CLEAR]],
  ['harju', [UNREAD]],
  ['voru', ['Wind', UNREAD]],
])('an unreadable warning for Harju and Võru leaves %s with %j', async (county, texts) => {
  const page = warningsHtml(Date.now(), { warningLevel: 1, warningCounty: 'voru' });
  const damaged = page.replace('"ROWS":[', '$&{"region_ids":"37,87"},');
  fetch.mockImplementation(async () => ({
    ok: true,
    headers: new Headers(),
    text: async () => damaged,
  }));
  changeSettings({ counties: [county] });
  await open('/warnings');
  expect(['Wind', UNREAD, ALL_CLEAR].filter((text) => screen.queryByText(text))).toEqual(texts);
});

test('the all-clear goes and returns with the network', async () => {
  await open('/warnings');
  act(() => onlineManager.setOnline(false));
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
  act(() => onlineManager.setOnline(true));
  await settle();
  expect(screen.getByText(ALL_CLEAR)).toBeVisible();
});

test.each([
  ['a stored reply', storeEmptyReply],
  [
    'a reply 92 minutes old',
    () => queryClient.setQueryData(['warnings'], [], { updatedAt: Date.now() - 92 * 60_000 }),
  ],
])('%s gives no all-clear while the next is awaited', async (_, prepare) => {
  await prepare();
  phone.scenario = { warnings: 'slow' };
  await open('/warnings');
  expect(screen.getByText('Loading…')).toBeVisible();
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
  await settle(10_000);
  expect(screen.getByText(UNCHECKED)).toBeVisible();
});

test('opening the tab does not ask a failing provider again', async () => {
  await storeEmptyReply();
  phone.scenario = { warnings: '429' };
  await open('/');
  await press('Warnings');
  expect(screen.getByText(UNCHECKED)).toBeVisible();
  expect(requests()).toBe(1);
});

test("a station's page that a link opens refreshes a stored reply, and leads to the warning", async () => {
  await storeEmptyReply();
  phone.scenario = { warningLevel: 3, warningCounty: 'tartu' };
  await open('/station/tartu');
  await press(/^Warning: Wind/);
  expect(screen).toHavePathname('/warnings');
  expect(screen.getByText('Tartu County')).toBeVisible();
});

test("the line on a station's page returns to the tabs that are already there", async () => {
  phone.scenario = { warningLevel: 3, warningCounty: 'tartu' };
  await open('/');
  act(() => router.push('/station/tartu'));
  await press(/^Warning: Wind/);
  expect(screen.getByText('Tartu County')).toBeVisible();
  expect(router.canDismiss()).toBe(false);
});

test('sea warnings alone give no all-clear for counties', async () => {
  changeSettings({ counties: [], seaWarnings: true });
  await open('/warnings?county=atlantis');
  expect(screen.getByText(/^Sea · checked/)).toBeVisible();
  expect(screen.getByLabelText('Choose counties')).toBeVisible();
  expect(screen.queryByText(ALL_CLEAR)).toBeNull();
});
