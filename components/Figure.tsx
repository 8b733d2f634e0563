import type { ReactNode } from 'react';

import { joinFigures } from '@/i18n/typography';

/** A figure inside a text, which stays on one line. */
export function Figure({ text }: { text: string }): ReactNode {
  return joinFigures(text);
}
