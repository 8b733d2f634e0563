import type { ReactNode } from 'react';

import { Figure } from '@/components/Figure';
import { Text, type TextProps } from '@/components/Text';
import type { Language } from '@/i18n/languages';

/** Splitting on it leaves the figures, each with its unit, at the odd places. */
const FIGURE = /([−+-]?\d[^ ]{0,12})/;

interface Props extends TextProps {
  text: string;
  language: Language;
}

/** A paragraph whose figures stay whole, and which a screen reader speaks in its own language. */
export function Prose({ text, language, ...rest }: Props): ReactNode {
  return (
    <Text selectable accessibilityLanguage={language} {...{ lang: language }} {...rest}>
      {text.split(FIGURE).map((part, at) => (at % 2 ? <Figure key={at} text={part} /> : part))}
    </Text>
  );
}
