export const map = { title: 'Kaart', zoomIn: 'Suurenda', zoomOut: 'Vähenda' };
