import { useState } from 'react';
import type { ImageProps } from 'react-native';

import { gateway } from '@/sources/gateway';

/** A camera's picture is 2592 by 1944. */
export const PICTURE_RATIO = 4 / 3;

interface Picture {
  image: Pick<ImageProps, 'source' | 'onError'>;
  broken: boolean;
  retry: () => void;
}

/** A picture that would not load is tried again each time the list of cameras has been fetched. */
export function usePicture(url: string, listedAt: number): Picture {
  const [brokenAt, setBrokenAt] = useState<number>();
  return {
    image: { source: { uri: gateway.route(url) }, onError: () => setBrokenAt(listedAt) },
    broken: brokenAt === listedAt,
    retry: () => setBrokenAt(undefined),
  };
}
