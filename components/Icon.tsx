import type { FC, ReactNode } from 'react';
import { View } from 'react-native';
import type { SvgProps } from 'react-native-svg';

import { type Tone, useTheme } from './theme';

/** An SVG file, evaluated when it is first drawn. */
export type LazyDrawing = () => { default: FC<SvgProps> };

const ICONS = {
  air: () => require('@material-design-icons/svg/filled/air.svg'),
  back: () => require('@material-design-icons/svg/filled/arrow_back_ios_new.svg'),
  bin: () => require('@material-design-icons/svg/filled/delete.svg'),
  car: () => require('@material-design-icons/svg/filled/directions_car.svg'),
  check: () => require('@material-design-icons/svg/filled/check.svg'),
  close: () => require('@material-design-icons/svg/filled/close.svg'),
  down: () => require('@material-design-icons/svg/filled/arrow_downward.svg'),
  external: () => require('@material-design-icons/svg/filled/north_east.svg'),
  fold: () => require('@material-design-icons/svg/filled/expand_less.svg'),
  forward: () => require('@material-design-icons/svg/filled/arrow_forward.svg'),
  handle: () => require('@material-design-icons/svg/filled/drag_handle.svg'),
  lines: () => require('@material-design-icons/svg/filled/subject.svg'),
  locate: () => require('@material-design-icons/svg/filled/near_me.svg'),
  map: () => require('@material-design-icons/svg/filled/map.svg'),
  minus: () => require('@material-design-icons/svg/filled/remove.svg'),
  noPicture: () => require('@material-design-icons/svg/filled/no_photography.svg'),
  place: () => require('@material-design-icons/svg/filled/place.svg'),
  plus: () => require('@material-design-icons/svg/filled/add.svg'),
  refresh: () => require('@material-design-icons/svg/filled/refresh.svg'),
  run: () => require('@material-design-icons/svg/filled/play_arrow.svg'),
  search: () => require('@material-design-icons/svg/filled/search.svg'),
  settings: () => require('@material-design-icons/svg/filled/settings.svg'),
  star: () => require('@material-design-icons/svg/filled/star_border.svg'),
  starred: () => require('@material-design-icons/svg/filled/star.svg'),
  unfold: () => require('@material-design-icons/svg/filled/expand_more.svg'),
  up: () => require('@material-design-icons/svg/filled/arrow_upward.svg'),
  warning: () => require('@material-design-icons/svg/filled/warning.svg'),
} satisfies Record<string, LazyDrawing>;

export type IconName = keyof typeof ICONS;

interface Look {
  size?: number;
  tone?: Tone;
}

/** A drawing in a theme colour, hidden from screen readers: words always say the same. */
export function Glyph({
  Drawing,
  size = 24,
  tone = 'ink',
}: Look & { Drawing: FC<SvgProps> }): ReactNode {
  const { colours } = useTheme();
  return (
    <View aria-hidden>
      <Drawing width={size} height={size} fill={colours[tone]} />
    </View>
  );
}

export function Icon({ name, ...look }: Look & { name: IconName }): ReactNode {
  return <Glyph Drawing={ICONS[name]().default} {...look} />;
}
