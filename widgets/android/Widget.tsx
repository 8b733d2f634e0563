import type { JSX } from 'react';
import {
  FlexWidget,
  type FlexWidgetStyle,
  type HexColor,
  TextWidget,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import { FONT_NAMES, PALETTES } from '@/design/tokens';

import { drawingAt } from '../drawing';
import type { Kind } from '../homeScreen';
import { CANVAS } from '../layouts';
import type { Drawing, Part, TextPart } from '../parts';
import type { Snapshot } from '../snapshot';

type Scheme = keyof typeof PALETTES;

/** Android knows a font by its file's name. */
const FAMILIES = { words: FONT_NAMES.android, icons: 'weathericons-regular-webfont' };
/** Android keeps this much room above a text for accents. */
const HEADROOM_EMS = 0.2;
const MAX_SCALE = 1.6;

const SHARE_OF_WIDTH: FlexWidgetStyle = { flex: 1, width: 0 };
const SHARE_OF_HEIGHT: FlexWidgetStyle = { flex: 1, height: 0 };

function Words({ part, scheme }: { part: TextPart; scheme: Scheme }): JSX.Element {
  const { width } = part;
  const headroom = Math.ceil(part.size * HEADROOM_EMS);
  return (
    <TextWidget
      text={part.text}
      maxLines={part.lines}
      truncate="END"
      // The type is already as large as the widget has room for.
      allowFontScaling={false}
      style={{
        width: width === 'own' ? 'wrap_content' : width === 'free' ? 'match_parent' : width,
        height: part.height + headroom,
        marginTop: -headroom,
        adjustsFontSizeToFit: width !== 'own',
        fontFamily: FAMILIES[part.face],
        fontSize: part.size,
        textAlign: part.align,
        color: PALETTES[scheme][part.tone] as HexColor,
      }}
    />
  );
}

function draw(parts: Part[], scheme: Scheme, inRow: boolean): JSX.Element[] {
  return parts.map((part, key) => {
    const box = (style: FlexWidgetStyle, children: JSX.Element[] = []): JSX.Element => (
      <FlexWidget key={key} style={style}>
        {children}
      </FlexWidget>
    );

    switch (part.is) {
      case 'text': {
        const words = <Words key={key} part={part} scheme={scheme} />;
        return inRow && part.width === 'free' ? box(SHARE_OF_WIDTH, [words]) : words;
      }
      case 'bar':
        return box({ width: part.width, height: part.height, backgroundColor: part.colour });
      case 'gap':
        if (part.size === 'free') return box(inRow ? SHARE_OF_WIDTH : SHARE_OF_HEIGHT);
        return box(inRow ? { width: part.size } : { height: part.size });
      case 'row':
        return box(
          {
            ...(part.height === 'free' ? SHARE_OF_HEIGHT : { height: part.height }),
            width: 'match_parent',
            flexDirection: 'row',
            alignItems: 'center',
          },
          draw(part.parts, scheme, true),
        );
      case 'column':
        return box({ ...SHARE_OF_WIDTH, height: 'match_parent' }, draw(part.parts, scheme, false));
    }
  });
}

function Widget({ drawing, scheme }: { drawing: Drawing; scheme: Scheme }): JSX.Element {
  return (
    <FlexWidget
      accessibilityLabel={drawing.spoken}
      clickAction="OPEN_URI"
      clickActionData={{ uri: drawing.link }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: drawing.padding,
        borderRadius: 20,
        backgroundColor: PALETTES[scheme].ground as HexColor,
      }}
    >
      {draw(drawing.parts, scheme, false)}
    </FlexWidget>
  );
}

/** The launcher chooses between the two pictures, so a change of theme needs no redrawing. */
export function androidWidget(
  snapshot: Snapshot,
  kind: Kind,
  now: number,
  { width, height }: Pick<WidgetInfo, 'width' | 'height'>,
): WidgetRepresentation {
  const fit = Math.min(width / CANVAS[kind].width, height / CANVAS[kind].height, MAX_SCALE);
  // A launcher can report no size at first, and Android refuses to shrink text of size 0.
  const drawing = drawingAt(snapshot, kind, now, fit || 1);
  const picture = (scheme: Scheme): JSX.Element => <Widget drawing={drawing} scheme={scheme} />;
  return snapshot.scheme
    ? picture(snapshot.scheme)
    : { light: picture('light'), dark: picture('dark') };
}
