// What a headless phone can reach in the app that it runs.
export { rebook, refresh } from '@/background';
export { sources } from '@/sources';
export { FeedError } from '@/sources/feedError';
export { openStorage } from '@/storage';
export { addFavourite } from '@/storage/favourites';
export { changeSettings } from '@/storage/settings';
export { clearWorkLog } from '@/storage/workLog';
