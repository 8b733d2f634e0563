export const map = { title: 'Карта', zoomIn: 'Увеличить', zoomOut: 'Уменьшить' };
