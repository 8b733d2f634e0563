export const map = { title: 'Map', zoomIn: 'Zoom in', zoomOut: 'Zoom out' } as const;
