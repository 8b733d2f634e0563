export const about = {
  title: 'About',
  version: 'Version {{version}}',
  notice:
    'Selge is independent of its data providers. Forecasts and warnings are for information only.',
  privacy: {
    title: 'Privacy',
    promise: 'No account, ads or tracking. Selge has no server and collects nothing.',
    location: 'Location',
    locationText:
      'It is read once when you tap “Find the nearest”, and is never stored or sent. Only the nearest stations are remembered.',
    requests: 'Weather data',
    requestsText:
      'Your phone asks the providers named in About directly. They see its IP address and, for the hourly forecast, past temperatures and air quality, which stations you asked about. MET Norway logs both. The Transport Administration sees which camera pictures are loaded.',
    map: 'Map',
    mapText:
      'When the Map shows a Google map, Google receives your IP address, device details and the area on screen, under its own privacy policy. The map never uses your location.',
    device: 'On this phone',
    deviceText:
      'Settings, favourites, saved weather and the logs stay here, and notifications are made here. Removing Selge deletes them.',
  },
  weather: 'Observations, forecast and warnings',
  weatherText:
    "Estonian Environment Agency (Keskkonnaagentuur), CC BY 4.0. Selge writes the forecast text from the agency's data.",
  hourly: 'Next 24 hours',
  hourlyText: 'Based on data from MET Norway.',
  norms: 'Averages',
  normsText:
    '1991–2020 monthly normals: Estonian Environment Agency, through WMO and NOAA NCEI. Values for a day and hour are estimated from them.',
  roads: 'Road stations and cameras',
  roadsText: 'Estonian Transport Administration (Transpordiamet), Tark Tee, CC BY-SA 3.0 EE.',
  air: 'Air monitoring stations',
  airText: 'Estonian Environmental Research Centre (Eesti Keskkonnauuringute Keskus).',
  borders: 'County borders',
  bordersText: 'Estonian Land Board (Maa-amet), 1 September 2018, simplified.',
  design: 'Typeface and icons',
  designText:
    'Libre Franklin by Impallari Type and Weather Icons by Erik Flowers, both SIL OFL 1.1. Material Icons by Google, Apache 2.0.',
} as const;
