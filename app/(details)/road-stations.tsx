export { RoadStationsScreen as default } from '@/features/road/RoadStationsScreen';
