export { AirStationsScreen as default } from '@/features/air/AirStationsScreen';
