// What a headless phone can reach in the app that it runs.
export { rebook, refresh } from '@/background';
export { sources } from '@/sources';
export { FeedError } from '@/sources/feedError';
export { openStorage } from '@/storage';
export * from '@/storage/favourites';
export * from '@/storage/feeds/air';
export * from '@/storage/feeds/archive';
export * from '@/storage/feeds/forecast';
export * from '@/storage/feeds/hourly';
export * from '@/storage/feeds/observations';
export * from '@/storage/feeds/road';
export * from '@/storage/feeds/warnings';
export { readHistory } from '@/storage/history';
export { notificationLog } from '@/storage/notificationLog';
export { queryClient } from '@/storage/queryClient';
export { changeSettings, settings } from '@/storage/settings';
export { clearWorkLog, workLog } from '@/storage/workLog';
export { lastSnapshot, publish } from '@/widgets/publish';
