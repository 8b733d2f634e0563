import { HStack, Rectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  unredacted,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';

import type { Part } from '../parts';
import type { EntryProps } from './timeline';

type Environment = WidgetEnvironment & { showsContainerBackground?: boolean };

/**
 * Babel turns this function into a string that the extension runs. It can use only its arguments
 * and the names of @expo/ui, and no syntax that needs a Babel helper, such as spreading.
 */
export function Widget(props: Partial<EntryProps>, environment: Environment): JSX.Element {
  'widget';
  const { drawing, palettes, scheme } = props;
  if (!drawing?.parts || !palettes) {
    // As Markdown, a text is looked up in the extension's translations.
    return (
      <VStack modifiers={[unredacted(), containerBackground('#000000', 'widget')]}>
        <Text markdownEnabled modifiers={[foregroundStyle('#808080')]}>
          Open Selge
        </Text>
      </VStack>
    );
  }

  // Where the system takes the ground away, as in StandBy, what is left behind is dark.
  const bare = environment.showsContainerBackground === false;
  const colours = palettes[bare ? 'dark' : (scheme ?? environment.colorScheme ?? 'light')];
  const families = { words: 'LibreFranklin-Regular', icons: 'WeatherIcons-Regular' };
  const alignments = { left: 'leading', center: 'center', right: 'trailing' } as const;

  const draw = (parts: Part[], inRow: boolean): JSX.Element[] =>
    parts.map((part, key) => {
      switch (part.is) {
        case 'text': {
          const { width, height } = part;
          const alignment = alignments[part.align];
          const modifiers = [
            font({ family: families[part.face], size: part.size }),
            foregroundStyle(colours[part.tone]),
            lineLimit(part.lines),
            minimumScaleFactor(0.5),
            width === 'own'
              ? fixedSize({ horizontal: true, vertical: true })
              : frame(width === 'free' ? { maxWidth: Infinity, alignment } : { width, alignment }),
            frame({ height, alignment: part.lines > 1 ? 'top' : 'center' }),
          ];
          return (
            <Text key={key} modifiers={modifiers}>
              {part.text}
            </Text>
          );
        }
        case 'bar': {
          const size = frame({ width: part.width, height: part.height });
          return <Rectangle key={key} modifiers={[foregroundStyle(part.colour), size]} />;
        }
        case 'gap': {
          const { size } = part;
          const fixed = size === 'free' ? [] : [frame(inRow ? { width: size } : { height: size })];
          return <Spacer key={key} minLength={0} modifiers={fixed} />;
        }
        case 'row': {
          const { height } = part;
          const size = frame(height === 'free' ? { maxHeight: Infinity } : { height });
          return (
            <HStack key={key} spacing={0} modifiers={[size]}>
              {draw(part.parts, true)}
            </HStack>
          );
        }
        case 'column':
          return (
            <VStack key={key} spacing={0} modifiers={[frame({ minWidth: 0, maxWidth: Infinity })]}>
              {draw(part.parts, false)}
            </VStack>
          );
      }
    });

  // The container's ground exists from iOS 17. A tinted home screen would fill in one of our own.
  const hasContainer = environment.widgetContentMargins !== undefined;
  return (
    <VStack
      spacing={0}
      modifiers={[
        padding({ all: drawing.padding }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'top' }),
        hasContainer ? containerBackground(colours.ground, 'widget') : background(colours.ground),
        // The type is already as large as the widget has room for.
        dynamicTypeSize('large'),
        accessibilityElement('ignore'),
        accessibilityLabel(drawing.spoken),
        widgetURL(drawing.link),
      ]}
    >
      {draw(drawing.parts, false)}
    </VStack>
  );
}
