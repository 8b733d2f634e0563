export const map = {
  title: 'Map',
  picture: 'Map of Estonia with the temperature at each station. The stations are listed below.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  mainStations: 'Main stations',
  otherStations: 'Other stations',
  add: 'Add to favourites',
  remove: 'Remove',
  open: 'Open',
  close: 'Close',
} as const;
