export const map = {
  title: 'Kaart',
  picture: 'Eesti kaart jaamade õhutemperatuuridega. Jaamade loend on kaardi all.',
  zoomIn: 'Suurenda',
  zoomOut: 'Vähenda',
  mainStations: 'Põhijaamad',
  otherStations: 'Muud jaamad',
  add: 'Lisa lemmikuks',
  remove: 'Eemalda',
  open: 'Ava',
  close: 'Sulge',
};
