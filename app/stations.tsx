export { StationsScreen as default } from '@/features/stations/StationsScreen';
