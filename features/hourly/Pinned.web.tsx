import type { PropsWithChildren, ReactNode } from 'react';

import { useTheme } from '@/components/theme';

/** A browser tells of a scroll after drawing it, so a label that followed the offset would shake. */
export function Pinned({ children }: PropsWithChildren): ReactNode {
  const width = useTheme().lineWidth;
  return <div style={{ display: 'flex', position: 'sticky', left: 0, width }}>{children}</div>;
}
