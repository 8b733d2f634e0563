import { box, fittedText } from './html';

type Length = number | 'match_parent' | 'wrap_content';

/** What the library's Java code receives. */
export interface AndroidNode {
  type: string;
  children?: AndroidNode[];
  props: {
    width?: Length;
    height?: Length;
    weight?: number;
    orientation?: string;
    gravity?: number;
    padding?: { top: number };
    margin?: { top: number };
    borderRadius?: { topLeft: number };
    backgroundColor?: string;
    text?: string;
    color?: string;
    fontFamily?: string;
    fontSize?: number;
    textAlign?: string;
    maxLines?: number;
  };
}

const CENTER_VERTICAL = 16;
/** A TextView makes room for the font's tallest glyph: this much more than Libre Franklin's line. */
const FONT_PADDING = '0.185em';

const length = (value: Length | undefined): number | string | undefined =>
  typeof value === 'number' ? value : value === 'match_parent' ? '100%' : undefined;

export function androidHtml({ props, children = [] }: AndroidNode): string {
  const { text, gravity = 0, fontFamily, textAlign } = props;
  const frame = {
    display: 'flex',
    flex: `${props.weight ?? 0} 0 auto`,
    'flex-direction': props.orientation === 'HORIZONTAL' ? 'row' : 'column',
    'align-items': (gravity & CENTER_VERTICAL) > 0 && 'center',
    'justify-content': textAlign === 'center' && 'center',
    width: length(props.width),
    height: length(props.height),
    padding: props.padding?.top,
    'margin-top': props.margin?.top,
    'border-radius': props.borderRadius?.topLeft,
    background: props.backgroundColor,
  };
  if (text === undefined) return box(frame, children.map(androidHtml).join(''));
  return box(
    frame,
    fittedText(text, props.maxLines ?? 1, {
      color: props.color,
      'font-family': fontFamily,
      'font-size': props.fontSize,
      'text-align': textAlign,
      'padding-top': fontFamily?.startsWith('Libre') && FONT_PADDING,
    }),
  );
}
