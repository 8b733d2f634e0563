import type { Catalogue } from '../catalogue';

export const phenomena: Catalogue['phenomena'] = {
  Clear: { label: 'Selge', sentence: 'Ilm on selge.', local: 'on taevas selge' },
  'Few clouds': {
    label: 'Vähene pilvisus',
    sentence: 'Vähese pilvisusega ilm.',
    local: 'on pilvi vähe',
  },
  'Variable clouds': {
    label: 'Vahelduv pilvisus',
    sentence: 'Vahelduva pilvisusega ilm.',
    local: 'on vahelduv pilvisus',
  },
  'Cloudy with clear spells': {
    label: 'Pilves selgimistega',
    sentence: 'Pilves selgimistega ilm.',
    local: 'on pilves selgimistega ilm',
  },
  Cloudy: { label: 'Pilves', sentence: 'Ilm on pilves.', local: 'on pilves' },
  Overcast: { label: 'Pilves', sentence: 'Taevas on lauspilves.', local: 'on taevas lauspilves' },
  'Light shower': {
    label: 'Nõrk hoovihm',
    sentence: 'Sajab nõrka hoovihma.',
    local: 'sajab nõrka hoovihma',
  },
  'Moderate shower': {
    label: 'Mõõdukas hoovihm',
    sentence: 'Sajab mõõdukat hoovihma.',
    local: 'sajab mõõdukat hoovihma',
  },
  'Heavy shower': {
    label: 'Tugev hoovihm',
    sentence: 'Sajab tugevat hoovihma.',
    local: 'sajab tugevat hoovihma',
  },
  'Light rain': { label: 'Nõrk vihm', sentence: 'Sajab nõrka vihma.', local: 'sajab nõrka vihma' },
  'Moderate rain': {
    label: 'Mõõdukas vihm',
    sentence: 'Sajab mõõdukat vihma.',
    local: 'sajab mõõdukat vihma',
  },
  'Heavy rain': {
    label: 'Tugev vihm',
    sentence: 'Sajab tugevat vihma.',
    local: 'sajab tugevat vihma',
  },
  'Light sleet': {
    label: 'Nõrk lörtsisadu',
    sentence: 'Sajab vähest lörtsi.',
    local: 'sajab vähest lörtsi',
  },
  'Moderate sleet': {
    label: 'Mõõdukas lörtsisadu',
    sentence: 'Sajab lörtsi.',
    local: 'sajab lörtsi',
  },
  'Light snow shower': {
    label: 'Nõrk hooglumi',
    sentence: 'Sajab nõrka hooglund.',
    local: 'sajab nõrka hooglund',
  },
  'Moderate snow shower': {
    label: 'Mõõdukas hooglumi',
    sentence: 'Sajab hooglund.',
    local: 'sajab hooglund',
  },
  'Heavy snow shower': {
    label: 'Tugev hooglumi',
    sentence: 'Sajab tugevat hooglund.',
    local: 'sajab tugevat hooglund',
  },
  'Light snowfall': {
    label: 'Nõrk lumesadu',
    sentence: 'Sajab vähest lund.',
    local: 'sajab vähest lund',
  },
  'Moderate snowfall': {
    label: 'Mõõdukas lumesadu',
    sentence: 'Sajab lund.',
    local: 'on mõõdukas lumesadu',
  },
  'Heavy snowfall': {
    label: 'Tugev lumesadu',
    sentence: 'Sajab tihedat lund.',
    local: 'sajab tihedat lund',
  },
  Snowstorm: {
    label: 'Üldtuisk',
    sentence: 'Sajab lund ja tuiskab.',
    local: 'sajab lund ja tuiskab',
  },
  'Blowing snow': { label: 'Üldtuisk', sentence: 'Tuiskab.', local: 'tuiskab' },
  'Drifting snow': {
    label: 'Pinnatuisk',
    sentence: 'Esineb pinnatuisku.',
    local: 'esineb pinnatuisku',
  },
  'Risk of glaze': { label: 'Jäiteoht', sentence: 'Võib tekkida jäidet.', local: 'on jäiteoht' },
  Glaze: { label: 'Jäide', sentence: 'Tekib jäidet.', local: 'tekib jäidet' },
  Hail: { label: 'Rahe', sentence: 'Sajab rahet.', local: 'sajab rahet' },
  Mist: { label: 'Uduvine', sentence: 'Esineb uduvinet.', local: 'on uduvine' },
  Fog: { label: 'Udu', sentence: 'Esineb udu.', local: 'on udu' },
  Thunder: { label: 'Äike', sentence: 'On äikest.', local: 'on äikest' },
  Thunderstorm: { label: 'Äikesevihm', sentence: 'Sajab äikesevihma.', local: 'sajab äikesevihma' },
};
