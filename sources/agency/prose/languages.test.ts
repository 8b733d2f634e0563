import { retell } from '@/test/wording';

const WINTER = [
  'Locally snow, on islands possible sleet. Southwest wind 4-10, on coast in gusts 15 m/s, by morning decreasing. Air temperature -2..-7, on coast up to +1°C. Risk of slippery roads!',
  { phenomenon: 'Light snowfall', tempmin: -7, tempmax: 1 },
];
const SUMMER = [
  'In the evening showers in eastern and southern Estonia with a risk of thunder. Southerly wind 3-8, on islands and western coast 7-12, in gusts 17 m/s. Fog is possible in places.',
  { phenomenon: 'Few clouds' },
];

test.each([
  [
    'en',
    WINTER,
    'Light snow in places, with a chance of sleet on the islands. Temperature −7…−2°, up to +1° on the coast. South-westerly wind 4–10 m/s, gusts up to 15 m/s on the coast. The wind will ease towards morning. Roads may be slippery.',
  ],
  [
    'et',
    WINTER,
    'Kohati sajab vähest lund, saartel võib tulla ka lörtsi. Õhutemperatuur on −7…−2°, rannikul kuni +1°. Puhub edelatuul 4–10 m/s, rannikul puhanguti kuni 15 m/s. Vastu hommikut tuul nõrgeneb. Teed võivad olla libedad.',
  ],
  [
    'ru',
    WINTER,
    'Местами небольшой снег, на островах возможен и мокрый снег. Температура −7…−2°, на побережье до +1°. Ветер юго-западный, 4–10 м/с, на побережье порывы до 15 м/с. К утру ветер ослабеет. На дорогах возможна гололедица.',
  ],
  [
    'et',
    SUMMER,
    'Vähese pilvisusega ilm. Õhtul sajab Ida- ja Lõuna-Eestis hoovihma, millega võib kaasneda äike. Puhub lõunakaare tuul 3–8 m/s. Saartel ja läänerannikul on tuule kiirus 7–12 m/s, puhanguti kuni 17 m/s. Kohati võib olla udu.',
  ],
  [
    'ru',
    SUMMER,
    'Малооблачно. Вечером на востоке и юге кратковременный дождь, возможно, с грозой. Ветер южных направлений, 3–8 м/с. На островах и западном побережье ветер 7–12 м/с, порывы до 17 м/с. Местами возможен туман.',
  ],
])('a paragraph in %s (%#)', (language, [prose, fields], paragraph) => {
  expect(retell(prose, { language, ...fields })).toBe(paragraph);
});

test.each([
  ['Rain possible.', 'Возможен дождь.'],
  ['Rain and snow possible.', 'Возможны дождь и снег.'],
  ['Drizzle possible.', 'Возможен моросящий дождь.'],
  ['Rain and drizzle possible.', 'Возможны дождь и морось.'],
  ['Thunder possible.', 'Возможна гроза.'],
  ['Precipitation possible.', 'Возможны осадки.'],
])('Russian agrees in gender and number: %s', (prose, paragraph) => {
  expect(retell(prose, { language: 'ru' })).toBe(paragraph);
});
