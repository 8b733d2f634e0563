// Reads a widget as the platform under test would draw it now.
import { Platform } from 'react-native';

import { iosRuntime, ON_HOME_SCREEN } from '@/dev/widgetGallery/iosRuntime';
import { KINDS, WIDGETS } from '@/widgets/homeScreen';
import { CANVAS } from '@/widgets/layouts';

import { homeScreen } from './phone/widgets';

export { homeScreen };

let renderOnIos;

export function placeWidgets(kinds = KINDS) {
  homeScreen.sizes = Object.fromEntries(kinds.map((kind) => [WIDGETS[kind].name, CANVAS[kind]]));
}

const nodesOf = (node) => [
  node,
  ...[node.children ?? node.props.children ?? []].flat().flatMap(nodesOf),
];

function onAndroid(name, colorScheme) {
  const pictures = homeScreen.pictures[name];
  const root = pictures[colorScheme] ?? pictures.light;
  return {
    root,
    spoken: root.props.accessibilityLabel,
    link: root.props.clickAction === 'OPEN_URI' && root.props.clickActionData.uri,
    ground: root.props.backgroundColor,
    colourOf: ({ props }) => props.color ?? props.backgroundColor,
  };
}

function onIos(name, colorScheme, environment = ON_HOME_SCREEN) {
  const { layout, entries } = homeScreen.timelines[name];
  const { props } = entries.findLast(({ timestamp }) => timestamp <= Date.now());
  const root = (renderOnIos ??= iosRuntime())(layout, props, { ...environment, colorScheme });
  const modifier = (node, type) => node.props.modifiers?.find(({ $type }) => $type === type);
  return {
    root,
    spoken: modifier(root, 'accessibilityLabel')?.label,
    link: modifier(root, 'widgetURL')?.url,
    ground: (modifier(root, 'containerBackground') ?? modifier(root, 'background')).style.color,
    colourOf: (node) => modifier(node, 'foregroundStyle')?.style.color,
  };
}

/** `words` are the texts in order, without the icons and the characters that only join them. */
export function seeWidget(kind, systemScheme = 'light', environment = undefined) {
  const read = Platform.OS === 'ios' ? onIos : onAndroid;
  const { root, colourOf, ...widget } = read(WIDGETS[kind].name, systemScheme, environment);
  const nodes = nodesOf(root).slice(1);
  const texts = nodes.flatMap(({ props }) => props.text ?? []);
  const isIcon = (text) => /^[\uf000-\uf0ff]$/.test(text);
  return {
    ...widget,
    icons: texts.filter(isIcon),
    words: texts
      .filter((text) => !isIcon(text))
      .map((text) => text.replaceAll('\u2060', '').replaceAll('\u00a0', ' ')),
    colours: [...new Set(nodes.flatMap((node) => colourOf(node) ?? []))],
  };
}
