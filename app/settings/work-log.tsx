export { WorkLogScreen as default } from '@/features/workLog/WorkLogScreen';
