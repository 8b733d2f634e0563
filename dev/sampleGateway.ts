import type { Gateway } from '../sources/gateway';
import { gateway as loopback } from './liveGateway';

export const gateway: Gateway = { ...loopback, servesSamples: true };
