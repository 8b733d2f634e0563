import type { Size, Spot } from '@/components/zoom';
import { formatTemperature } from '@/i18n/numbers';
import { isMain, type Station, STATIONS } from '@/weather/stations';

import { mapHeight, project } from './projection';

const TYPE_SIZE = 18;
const HEIGHT_EMS = 1.3;
const PADDING_EMS = 0.3;
/** Libre Franklin's widths, rounded up. */
const DIGIT_EMS = 0.69;
const SIGN_EMS: Record<string, number> = { '1': 0.47, '−': 0.56, '°': 0.47, '—': 0.88 };
/** The least room between two labels. */
const GAP = 3;
/** Any nearer to a label, a dot would read as a part of it. */
const DOT_GAP = 5;
/** How far from a dot a tap may land. A label draws taps from further off. */
const REACH = { dot: 24, label: 32 };
/** Labelled first after the favourites: the large towns, then the corners of the country. */
const LANDMARKS = [
  'tallinn-harku',
  'tartu-toravere',
  'narva',
  'parnu',
  'viljandi',
  'roomassaare',
  'voru',
  'ristna',
  'kunda',
];

export interface Label extends Size {
  station: Station;
  text: string;
  fontSize: number;
  favourite: boolean;
  /** The station's place at zoom 1. */
  spot: Spot;
  /** From there to the label's middle, at any zoom. It keeps a label inside the map's edge. */
  shift: Spot;
  /** The zoom from which the label has room. */
  from: number;
}

export interface Mark extends Label {
  /** A dot that would lie under a label is covered. */
  form: 'label' | 'dot' | 'covered';
  selected: boolean;
}

interface Wish {
  temperatures: ReadonlyMap<string, number | undefined>;
  favourites: readonly Station[];
  /** The map's, at zoom 1. */
  width: number;
  fontScale: number;
}

/** The zoom from which two labels are clear of each other. */
function partingZoom(a: Label, b: Label): number {
  function along(axis: keyof Spot, side: keyof Size): number {
    const apart = b.spot[axis] - a.spot[axis];
    const shifted = (apart < 0 ? -1 : 1) * (b.shift[axis] - a.shift[axis]);
    return ((a[side] + b[side]) / 2 + GAP - shifted) / Math.abs(apart);
  }
  return Math.min(along('x', 'width'), along('y', 'height'));
}

function shiftInside(middle: number, length: number, room: number): number {
  return Math.min(Math.max(middle, length / 2), room - length / 2) - middle;
}

function measure(station: Station, { temperatures, favourites, width, fontScale }: Wish): Label {
  const tempC = temperatures.get(station.id);
  const text = formatTemperature(tempC);
  const favourite = favourites.includes(station);
  const fontSize = TYPE_SIZE * fontScale;
  const ems = [...text].reduce((sum, sign) => sum + (SIGN_EMS[sign] ?? DIGIT_EMS), PADDING_EMS);
  const size = { width: Math.ceil(ems * fontSize), height: Math.ceil(HEIGHT_EMS * fontSize) };
  const { x, y } = project(station);
  const spot = { x: x * width, y: y * width };
  const shift = {
    x: shiftInside(spot.x, size.width, width),
    y: shiftInside(spot.y, size.height, mapHeight(width)),
  };
  const from = tempC === undefined && !favourite ? Infinity : 1;
  return { station, text, fontSize, favourite, ...size, spot, shift, from };
}

/**
 * A label for every station, in the table's order. Each waits for the zoom from which it meets no
 * more important label, so zooming in never takes one away.
 */
export function planLabels(wish: Wish): Label[] {
  const leaders = [...wish.favourites.map(({ id }) => id), ...LANDMARKS];
  function rank({ station }: Label): number {
    const place = leaders.indexOf(station.id);
    return place >= 0 ? place : leaders.length + (isMain(station) ? 0 : 1);
  }

  const labels = STATIONS.map((station) => measure(station, wish));
  const placed: Label[] = [];
  for (const label of [...labels].sort((a, b) => rank(a) - rank(b))) {
    for (const other of placed) {
      const parting = partingZoom(label, other);
      if (parting > other.from) label.from = Math.max(label.from, parting);
    }
    placed.push(label);
  }
  return labels;
}

/** How far a place at zoom 1 is from a label's edge at this zoom. */
function distanceTo({ spot, shift, width, height }: Label, place: Spot, zoom: number): number {
  return Math.hypot(
    Math.max(0, Math.abs((place.x - spot.x) * zoom - shift.x) - width / 2),
    Math.max(0, Math.abs((place.y - spot.y) * zoom - shift.y) - height / 2),
  );
}

/** What each station shows at a zoom. The selected one has its label, and those in its way do not. */
export function marksAt(labels: Label[], zoom: number, selected?: Station): Mark[] {
  const chosen = labels.find(({ station }) => station === selected);
  const shown = labels.filter(
    (label) =>
      label === chosen || (label.from <= zoom && !(chosen && partingZoom(label, chosen) > zoom)),
  );
  function formOf(label: Label): Mark['form'] {
    if (shown.includes(label)) return 'label';
    return shown.some((other) => distanceTo(other, label.spot, zoom) < DOT_GAP) ? 'covered' : 'dot';
  }
  return labels.map((label) => ({ ...label, form: formOf(label), selected: label === chosen }));
}

/** The station that a tap means. `place` is at zoom 1. */
export function stationAt(marks: Mark[], place: Spot, zoom: number): Station | undefined {
  const pulls = marks.map((mark) => {
    if (mark.form === 'covered') return 0;
    if (mark.form === 'label') return REACH.label - distanceTo(mark, place, zoom);
    return REACH.dot - Math.hypot(place.x - mark.spot.x, place.y - mark.spot.y) * zoom;
  });
  const strongest = Math.max(...pulls);
  return strongest > 0 ? marks[pulls.indexOf(strongest)]?.station : undefined;
}
