import air from '@material-design-icons/svg/filled/air.svg';
import back from '@material-design-icons/svg/filled/arrow_back_ios_new.svg';
import bin from '@material-design-icons/svg/filled/delete.svg';
import car from '@material-design-icons/svg/filled/directions_car.svg';
import check from '@material-design-icons/svg/filled/check.svg';
import close from '@material-design-icons/svg/filled/close.svg';
import down from '@material-design-icons/svg/filled/arrow_downward.svg';
import external from '@material-design-icons/svg/filled/north_east.svg';
import fold from '@material-design-icons/svg/filled/expand_less.svg';
import forward from '@material-design-icons/svg/filled/arrow_forward.svg';
import handle from '@material-design-icons/svg/filled/drag_handle.svg';
import lines from '@material-design-icons/svg/filled/subject.svg';
import locate from '@material-design-icons/svg/filled/near_me.svg';
import map from '@material-design-icons/svg/filled/map.svg';
import minus from '@material-design-icons/svg/filled/remove.svg';
import noPicture from '@material-design-icons/svg/filled/no_photography.svg';
import place from '@material-design-icons/svg/filled/place.svg';
import plus from '@material-design-icons/svg/filled/add.svg';
import refresh from '@material-design-icons/svg/filled/refresh.svg';
import run from '@material-design-icons/svg/filled/play_arrow.svg';
import search from '@material-design-icons/svg/filled/search.svg';
import settings from '@material-design-icons/svg/filled/settings.svg';
import star from '@material-design-icons/svg/filled/star_border.svg';
import starred from '@material-design-icons/svg/filled/star.svg';
import unfold from '@material-design-icons/svg/filled/expand_more.svg';
import up from '@material-design-icons/svg/filled/arrow_upward.svg';
import warning from '@material-design-icons/svg/filled/warning.svg';
import type { FC, ReactNode } from 'react';
import { View } from 'react-native';
import type { SvgProps } from 'react-native-svg';

import { type Tone, useTheme } from './theme';

const ICONS = {
  air,
  back,
  bin,
  car,
  check,
  close,
  down,
  external,
  fold,
  forward,
  handle,
  lines,
  locate,
  map,
  minus,
  noPicture,
  place,
  plus,
  refresh,
  run,
  search,
  settings,
  star,
  starred,
  unfold,
  up,
  warning,
};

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
  return <Glyph Drawing={ICONS[name]} {...look} />;
}
