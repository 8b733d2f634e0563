import { defer } from '@/components/defer';

/** `<Deferred>{({ Zoomable }) => <Zoomable … />}</Deferred>` */
export const { Deferred, preload } = defer(() => import('./heavyCode'));
