export { WarningsScreen as default } from '@/features/warnings/WarningsScreen';
