import type { ReactNode } from 'react';

import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text
      role="heading"
      aria-level={2}
      size="label"
      tone="muted"
      style={{ marginTop: 20, marginBottom: 2 }}
    >
      {children}
    </Text>
  );
}
