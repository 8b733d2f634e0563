export const about = {
  title: 'About',
  version: 'Version {{version}}',
  notice:
    'Selge is independent of its data providers. Forecasts and warnings are for information only.',
  privacy: 'Privacy',
  privacyText:
    'No account, ads or tracking. Your location is read only when you tap “Find the nearest”, and is never stored or sent.',
  weather: 'Observations and forecast',
  weatherText:
    "Estonian Environment Agency (Keskkonnaagentuur), CC BY 4.0. Selge writes the forecast text from the agency's data.",
  roads: 'Road stations',
  roadsText: 'Estonian Transport Administration (Transpordiamet), Tark Tee, CC BY-SA 3.0 EE.',
  air: 'Air monitoring stations',
  airText: 'Estonian Environmental Research Centre (Eesti Keskkonnauuringute Keskus).',
  borders: 'County borders',
  bordersText: 'Estonian Land Board (Maa-amet), 1 September 2018, simplified.',
  design: 'Typeface and icons',
  designText:
    'Libre Franklin by Impallari Type and Weather Icons by Erik Flowers, both SIL OFL 1.1. Material Icons by Google, Apache 2.0.',
} as const;
