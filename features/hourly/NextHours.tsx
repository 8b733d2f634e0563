import type { ReactNode } from 'react';

export function NextHours(): ReactNode {
  return null;
}
