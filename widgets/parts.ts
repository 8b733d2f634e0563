// The few shapes that both platforms can draw, so that each layout is written once.
import { HAZARD_COLOURS } from '@/design/tokens';

export interface TextPart {
  is: 'text';
  text: string;
  face: 'words' | 'icons';
  size: number;
  tone: 'ink' | 'muted';
  align: 'left' | 'center' | 'right';
  /** Unless the width is its own, a text shrinks until it fits. */
  width: number | 'free' | 'own';
  lines: number;
  height: number;
}

export type Part =
  | TextPart
  | { is: 'bar'; colour: `#${string}`; width: number; height: number }
  | { is: 'gap'; size: number | 'free' }
  /** Takes the whole width, and centres its parts in its height. */
  | { is: 'row'; height: number | 'free'; parts: Part[] }
  /** Stands in a row, with an equal share of the free width. */
  | { is: 'column'; parts: Part[] };

/** One widget at one instant. No field may be null or undefined: iOS cannot store them. */
export interface Drawing {
  link: string;
  spoken: string;
  padding: number;
  parts: Part[];
}

/** The fonts' own line heights, rounded up. */
const LINE_EMS = { words: 1.22, icons: 1.45 };

type TextLook = Partial<Pick<TextPart, 'face' | 'tone' | 'align' | 'width' | 'lines'>>;

export function text(words: string, size: number, look: TextLook = {}): TextPart {
  const { face = 'words', tone = 'ink', align = 'left', width = 'free', lines = 1 } = look;
  const height = Math.ceil(size * lines * LINE_EMS[face]);
  return { is: 'text', text: words, face, size, tone, align, width, lines, height };
}

export function bar(level: keyof typeof HAZARD_COLOURS, height: number): Part {
  return { is: 'bar', colour: HAZARD_COLOURS[level] as `#${string}`, width: 6, height };
}

export const gap = (size: number | 'free'): Part => ({ is: 'gap', size });
export const row = (height: number | 'free', parts: Part[]): Part => ({ is: 'row', height, parts });
export const column = (parts: Part[]): Part => ({ is: 'column', parts });

/** Sizes stay whole, as Android's shrinking of text needs. */
export function scaled(part: Part, scale: number): Part {
  const by = <Other>(length: number | Other): number | Other =>
    typeof length === 'number' ? Math.round(length * scale) : length;

  switch (part.is) {
    case 'text':
      return text(part.text, by(part.size), { ...part, width: by(part.width) });
    case 'bar':
      return { ...part, height: by(part.height) };
    case 'gap':
      return gap(by(part.size));
    case 'row':
      return row(
        by(part.height),
        part.parts.map((child) => scaled(child, scale)),
      );
    case 'column':
      return column(part.parts.map((child) => scaled(child, scale)));
  }
}
