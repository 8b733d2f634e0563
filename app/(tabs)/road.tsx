export { RoadScreen as default } from '@/features/road/RoadScreen';
