import { screen } from 'expo-router/testing-library';

import { open, press } from '@/test/renderApp';

let mockBroken = true;

jest.mock('../forecast/ForecastScreen', () => {
  const { ForecastScreen } = jest.requireActual('../forecast/ForecastScreen');
  return {
    ForecastScreen() {
      if (mockBroken) throw new Error('broken');
      return <ForecastScreen />;
    },
  };
});

test('a screen that fails leaves the others working, and can be tried again', async () => {
  console.error.mockImplementation(() => {});
  await open('/forecast');
  expect(screen.getByText(/^Something went wrong on this page/)).toBeTruthy();
  console.error.mockClear();

  await press('Now');
  expect(screen.getByText(/^Measured about/)).toBeTruthy();

  mockBroken = false;
  await press('Forecast');
  await press('Try again');
  expect(screen.getByText('Daytime')).toBeTruthy();
});
