import { box, fittedText } from './html';
import type { SwiftNode } from './iosRuntime';

interface Look {
  frame?: {
    width?: number;
    height?: number;
    maxWidth?: number;
    maxHeight?: number;
    alignment?: string;
  };
  padding?: { all: number };
  font?: { family: string; size: number };
  lineLimit?: { limit: number };
  foregroundStyle?: { style: { color: string } };
  containerBackground?: { style: { color: string } };
}

const ALIGNMENTS: Record<string, string> = { leading: 'left', trailing: 'right' };

/** The modifiers by their type. Of two that set one field, the inner one counts. */
function lookOf({ props }: SwiftNode): Look {
  const look: Record<string, object> = {};
  for (const { $type, ...fields } of props.modifiers ?? []) {
    look[$type] = { ...fields, ...look[$type] };
  }
  return look;
}

export function iosHtml(node: SwiftNode, inRow = false): string {
  const { type, props } = node;
  const {
    frame = {},
    padding,
    font,
    lineLimit,
    foregroundStyle,
    containerBackground,
  } = lookOf(node);
  const isRow = type === 'HStackView';
  const grows =
    type === 'SpacerView'
      ? !frame.width && !frame.height
      : inRow
        ? frame.maxWidth
        : frame.maxHeight;
  const fill = type === 'RectangleView' ? foregroundStyle : containerBackground;
  const lines = lineLimit?.limit ?? 1;

  const content =
    props.text === undefined
      ? [props.children ?? []]
          .flat()
          .map((child) => iosHtml(child, isRow))
          .join('')
      : fittedText(props.text, lines, {
          color: foregroundStyle?.style.color,
          'font-family': font?.family,
          'font-size': font?.size,
          'text-align': ALIGNMENTS[frame.alignment ?? ''] ?? 'center',
        });

  return box(
    {
      display: 'flex',
      flex: grows ? '1 0 0' : 'none',
      'flex-direction': isRow ? 'row' : 'column',
      'align-items': isRow && 'center',
      'align-self': type === 'VStackView' && 'stretch',
      'justify-content': props.text !== undefined && lines === 1 && 'center',
      width: frame.width,
      height: frame.height,
      padding: padding?.all,
      background: fill?.style.color,
    },
    content,
  );
}
