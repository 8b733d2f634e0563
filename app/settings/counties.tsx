export { CountiesScreen as default } from '@/features/settings/CountiesScreen';
