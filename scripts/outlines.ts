// Writes the map's county outlines from a GeoJSON file: npx tsx scripts/outlines.ts FILE
import { readFileSync, writeFileSync } from 'node:fs';

import type { Spot } from '@/components/zoom';
import { project } from '@/features/map/projection';

import { main } from './tools';

/** Grid steps across the map, of about 100 m each. */
const WIDTH = 4000;
const TOLERANCE = 2;

type Ring = [lon: number, lat: number][];
type Geometry =
  { type: 'Polygon'; coordinates: Ring[] } | { type: 'MultiPolygon'; coordinates: Ring[][] };

function readRings(file: string): Spot[][] {
  const { features } = JSON.parse(readFileSync(file, 'utf8')) as {
    features: { geometry: Geometry }[];
  };
  return features
    .flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
    )
    .map((ring) =>
      ring.map(([lon, lat]) => {
        const { x, y } = project({ lat, lon });
        return { x: x * WIDTH, y: y * WIDTH };
      }),
    );
}

/** Douglas–Peucker: the points that are needed between a line's two ends. */
function bends(line: Spot[]): Spot[] {
  const [a, b] = [line[0]!, line.at(-1)!];
  const length = Math.hypot(b.x - a.x, b.y - a.y);
  const offsets = line.map(({ x, y }) =>
    length === 0
      ? Math.hypot(x - a.x, y - a.y)
      : Math.abs((b.x - a.x) * (y - a.y) - (b.y - a.y) * (x - a.x)) / length,
  );
  const farthest = offsets.indexOf(Math.max(...offsets));
  if (offsets[farthest]! <= TOLERANCE) return [];
  return [...bends(line.slice(0, farthest + 1)), line[farthest]!, ...bends(line.slice(farthest))];
}

/** Each stretch between two junctions is simplified alone, so that neighbours keep one border. */
function simplify(rings: Spot[][]): Spot[][] {
  const key = ({ x, y }: Spot): string => `${x} ${y}`;
  const neighbours = new Map(rings.flat().map((spot) => [key(spot), new Set<string>()]));
  for (const keys of rings.map((ring) => ring.map(key))) {
    keys.slice(1).forEach((to, index) => {
      neighbours.get(to)!.add(keys[index]!);
      neighbours.get(keys[index]!)!.add(to);
    });
  }

  return rings.map((ring) => {
    const ends = [...ring.keys()].filter(
      (index) => index % (ring.length - 1) === 0 || neighbours.get(key(ring[index]!))!.size > 2,
    );
    return ends
      .slice(0, -1)
      .flatMap((from, next) => [ring[from]!, ...bends(ring.slice(from, ends[next + 1]! + 1))]);
  });
}

function pathOf(ring: Spot[]): string {
  const [start, ...steps] = ring.map(({ x, y }, index) => {
    const from = ring[index - 1] ?? { x: 0, y: 0 };
    return `${Math.round(x) - Math.round(from.x)} ${Math.round(y) - Math.round(from.y)}`;
  });
  return `M${start}l${steps.join(' ')}z`.replaceAll(' -', '-');
}

main(async () => {
  const file = process.argv[2];
  if (!file) throw new Error('Usage: npx tsx scripts/outlines.ts COUNTIES.geojson');
  const rings = simplify(readRings(file));
  const outlines = { width: WIDTH, path: rings.map(pathOf).join('') };
  writeFileSync('features/map/outlines.json', `${JSON.stringify(outlines, null, 2)}\n`);
  console.log(`${rings.length} rings, ${rings.flat().length} points`);
});
