import type { RoadCondition } from '@/weather/road';

interface Scene {
  /** Gives each camera a view of its own. */
  seed: number;
  night: boolean;
  snowy: boolean;
  condition: RoadCondition;
}

const [WIDTH, HEIGHT, HORIZON] = [800, 600, 230];

const ASPHALT: Record<RoadCondition, string> = {
  dry: '#77797c',
  unknown: '#77797c',
  moist: '#5b5e62',
  wet: '#41464c',
  slippery: '#7d8792',
  ice: '#6d7f90',
  snow: '#c3c8ce',
};

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** A road through a spruce forest, as SVG with the proportions of a camera's picture. */
export function roadScene({ seed, night, snowy, condition }: Scene): string {
  const chance = (index: number): number => Math.abs(Math.sin(seed * 127 + index * 311) * 1e4) % 1;
  const vanishing = 260 + 280 * chance(0);
  const bend = 320 * (chance(1) - 0.5);

  /** `near` runs from 0 at the horizon to 1 at the bottom; the road's edges are at ±1 `across`. */
  function at(near: number, across: number): string {
    const middle = vanishing + (WIDTH / 2 - vanishing) * near + bend * near * (1 - near) ** 3 * 4;
    return `${(middle + across * 290 * near).toFixed(1)},${(HORIZON + (HEIGHT - HORIZON) * near).toFixed(1)}`;
  }

  function strip(left: number, right: number, fill: string, from = 0, to = 1): string {
    const steps = Array.from({ length: 25 }, (_, index) => from + (to - from) * (index / 24) ** 2);
    const down = steps.map((near) => at(near, left));
    const up = steps.map((near) => at(near, right)).reverse();
    return `<polygon points="${[...down, ...up].join(' ')}" fill="${fill}"/>`;
  }

  const place = (shape: string, near: number, across: number, size = 1): string =>
    `<use href="#${shape}" transform="translate(${at(near, across)}) scale(${(near * size).toFixed(3)})"/>`;

  const forest = times(260, (index) => {
    const near = 0.03 + 0.6 * (index / 260) ** 4;
    const across = (index % 2 ? 1 : -1) * (2.1 + (chance(index + 9) * 1.7) / near);
    return place('spruce', near, across, (0.7 + 0.5 * chance(index + 400)) * (1 + 0.06 / near));
  });

  return `<svg xmlns="http://www.w3.org/2000/svg" width="2592" height="1944" viewBox="0 0 ${WIDTH} ${HEIGHT}">
<defs>
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="#8fa6bd"/><stop offset="1" stop-color="#e4e6e4"/></linearGradient>
<g id="spruce"><path d="M-7 0h14v-50h-14z" fill="#3a3028"/><path d="M-80-35-38-125h-24l38-85h-17L0-330l41 120H24l38 85H38l42 90z" fill="#2b4037"/><path d="M0-330l41 120H24l38 85H38l42 90H18z" fill="${snowy ? '#6f857f' : '#3c5843'}"/></g>
<g id="post"><path d="M-5 0h10v-80h-10z" fill="#fff"/><path d="M-5-55h10v-16h-10z" fill="#222"/></g>
<g id="car"><path d="M-78 0h28v-24h-28zM50 0h28v-24H50z" fill="#151515"/><path d="M-85-18v-62l24-52H61l24 52v62z" fill="hsl(${Math.round(360 * chance(2))} 25% 35%)"/><path d="M-66-84l15-38H51l15 38z" fill="#1c242c"/><path d="M-80-54h34v-15h-34zM46-54h34v-15H46z" fill="#e5322d"/></g>
</defs>
<rect width="${WIDTH}" height="${HEIGHT}" fill="${snowy ? '#e9edf1' : '#74855a'}"/>
<rect width="${WIDTH}" height="${HORIZON}" fill="url(#sky)"/>
${strip(-1.15, 1.15, snowy ? '#cfd3d6' : '#9b9482')}${strip(-1, 1, ASPHALT[condition])}
${[-0.7, -0.3, 0.3, 0.7].map((track) => strip(track - 0.07, track + 0.07, '#0002')).join('')}
${strip(-0.95, -0.92, '#eee')}${strip(0.92, 0.95, '#eee')}
${times(9, (index) => strip(-0.015, 0.015, '#eee', 0.68 ** (index + 0.5), 0.68 ** index))}
${forest}
${times(10, (index) => place('post', 0.85 * 0.55 ** (index >> 1), index % 2 ? 1.25 : -1.25))}
${place('car', 0.2 + 0.4 * chance(3), 0.5)}
${night ? `<rect width="${WIDTH}" height="${HEIGHT}" fill="#060b18" opacity=".55"/>` : ''}
</svg>`;
}
