import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { millisecondsInHour } from 'date-fns/constants';

import { LANGUAGES } from '@/i18n/languages';
import type { Kind } from '@/widgets/homeScreen';
import { type Choices, type Facts, writeSnapshot } from '@/widgets/words';

import { androidHtml } from './androidHtml';
import { box } from './html';
import { iosHtml } from './iosHtml';
import { ABSENT, CHOICES, LONGEST, NOW, PARTIAL, USUAL } from './samples';
import type { Size, Trees } from './trees';

interface Phone extends Record<Exclude<Kind, 'road'>, Size> {
  name: string;
  iosScreenWidth?: number;
}

const IPHONE: Phone = {
  name: 'iOS',
  iosScreenWidth: 393,
  small: [158, 158],
  wide: [338, 158],
  large: [338, 354],
};
const ANDROID: Phone = { name: 'Android', small: [160, 160], wide: [338, 160], large: [338, 350] };
const SMALL_IPHONE: Phone = {
  name: 'Smallest iPhone',
  iosScreenWidth: 320,
  small: [141, 141],
  wide: [292, 141],
  large: [292, 311],
};
const NARROW_ANDROID: Phone = {
  name: 'Android, five columns',
  small: [130, 220],
  wide: [276, 220],
  large: [276, 337],
};
const OTHER_PHONES: Phone[] = [
  { name: 'Android, low rows', small: [130, 130], wide: [276, 130], large: [276, 290] },
  {
    name: 'iPhone SE',
    iosScreenWidth: 375,
    small: [148, 148],
    wide: [321, 148],
    large: [321, 324],
  },
  {
    name: 'iPhone Pro Max',
    iosScreenWidth: 430,
    small: [170, 170],
    wide: [364, 170],
    large: [364, 382],
  },
];

type Scene = [
  caption: string,
  facts: Facts | undefined,
  choices: Partial<Choices>,
  hoursLater?: number,
];

const HARD_SCENES: Scene[] = [
  ...LANGUAGES.flatMap((language): Scene[] => [
    ['longest', LONGEST, { language, theme: 'dark' }],
    ['old', LONGEST, { language, theme: 'light', windUnit: 'kmh' }, 76],
  ]),
  ['partial', PARTIAL, { language: 'ru', theme: 'dark' }],
  ['old forecast', { ...ABSENT, forecast: USUAL.forecast }, { language: 'ru', theme: 'light' }, 18],
  ['no data', ABSENT, { language: 'et', theme: 'dark' }],
  ['before onboarding', undefined, { language: 'ru', theme: 'light' }],
];

/** Each file under Android's name for it and under iOS's. */
const FONTS = {
  '@expo-google-fonts/libre-franklin/400Regular/LibreFranklin_400Regular.ttf': [
    'LibreFranklin_400Regular',
    'LibreFranklin-Regular',
  ],
  'weather-icons2/font/weathericons-regular-webfont.ttf': [
    'weathericons-regular-webfont',
    'WeatherIcons-Regular',
  ],
};

const STYLE = `
  * { box-sizing: border-box; min-width: 0; min-height: 0; margin: 0 }
  body { background: #383838; color: #fff; font: 15px LibreFranklin-Regular; text-rendering: geometricPrecision }
  section { display: flex; flex-wrap: wrap; gap: 20px 36px; padding: 28px }
  #preview { width: 1142px }
  h2 { width: 100%; font: inherit; font-size: 20px }
  figure { display: flex; flex-wrap: wrap; place-content: start space-between; row-gap: 18px }
  figcaption { width: 100%; color: #ccc }`;

function fontFaces(): string[] {
  return Object.entries(FONTS).flatMap(([file, names]) => {
    const url = `data:font/ttf;base64,${readFileSync(require.resolve(file), 'base64')}`;
    return names.map((name) => `@font-face { font-family: ${name}; src: url(${url}) }`);
  });
}

function figure(trees: Trees, phone: Phone, [caption, facts, choices, hours = 0]: Scene): string {
  const snapshot = writeSnapshot({ ...CHOICES, ...choices }, facts, NOW);
  const now = NOW + hours * millisecondsInHour;
  const title = `${phone.name}, ${caption}`;
  const widgets = (['small', 'road', 'wide', 'large'] as const).map((kind) => {
    const [width, height] = phone[kind === 'road' ? 'small' : kind];
    return box(
      {
        display: 'flex',
        'flex-direction': 'column',
        width,
        height,
        'border-radius': 20,
        overflow: 'hidden',
      },
      phone.iosScreenWidth
        ? iosHtml(trees.ios(snapshot, kind, now, phone.iosScreenWidth))
        : androidHtml(trees.android(snapshot, kind, now, [width, height])),
      `data-widget="${title}, ${kind}"`,
    );
  });
  return `<figure style="width:${phone.wide[0]}px"><figcaption>${title}</figcaption>${widgets.join('')}</figure>`;
}

export function galleryPage(trees: Trees): string {
  const section = (id: string, heading: string, figures: string[]): string =>
    `<section id="${id}"><h2>${heading}</h2>${figures.join('')}</section>`;

  return [
    '<!doctype html><meta charset="utf-8"><title>Selge widgets</title>',
    `<style>${fontFaces().join('')}${STYLE}</style>`,
    section('preview', 'Preview: the widgets’ own code, drawn in a browser with sample data', [
      figure(trees, IPHONE, ['English', USUAL, { theme: 'dark' }]),
      figure(trees, ANDROID, ['eesti', USUAL, { language: 'et', theme: 'light' }]),
      figure(trees, ANDROID, [
        'русский',
        USUAL,
        { language: 'ru', theme: 'dark', windUnit: 'kmh' },
      ]),
    ]),
    ...[SMALL_IPHONE, NARROW_ANDROID, IPHONE, ANDROID, ...OTHER_PHONES].map((phone, index) =>
      section(
        `phone${index}`,
        phone.name,
        HARD_SCENES.map((scene) => figure(trees, phone, scene)),
      ),
    ),
    `<script>${readFileSync(join(__dirname, 'fit.js'), 'utf8')}</script>`,
  ].join('\n');
}
