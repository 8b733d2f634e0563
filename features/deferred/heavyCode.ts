// All that needs Reanimated or Gesture Handler, which are a third of the app's code.
// Keep this the only `import()` that reaches them: what two of those share, Metro moves to a
// chunk that a browser loads before the first screen.
export { Zoomable } from '@/components/Zoomable';

export { MapPage } from '../map/MapPage';
export { StationManager } from '../stations/StationManager';
