import type { ReactNode } from 'react';
import { Text as Span } from 'react-native';

import { MISSING } from '@/i18n/numbers';

import { Display } from './Display';
import { FONT } from './theme';

/** A temperature as a hero. `figure` comes from `formatTenths`, and its tenths are set smaller. */
export function Degrees({ figure, size }: { figure: string | undefined; size: number }): ReactNode {
  if (!figure) return <Display size={size}>{MISSING}</Display>;
  return (
    <Display size={size}>
      {figure.slice(0, -2)}
      <Span allowFontScaling={false} style={{ fontFamily: FONT, fontSize: size / 2 }}>
        {figure.slice(-2)}
      </Span>
      °
    </Display>
  );
}
