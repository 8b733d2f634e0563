export { OutlineMap as StationMap } from './OutlineMap';
