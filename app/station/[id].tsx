export { StationScreen as default } from '@/features/now/StationScreen';
