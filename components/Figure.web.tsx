import type { ReactNode } from 'react';

/** A browser needs no invisible joiners, so text that is copied from it stays clean. */
export function Figure({ text }: { text: string }): ReactNode {
  return <span style={{ whiteSpace: 'nowrap' }}>{text}</span>;
}
