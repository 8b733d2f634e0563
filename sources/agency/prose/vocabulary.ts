import type { Area, Extent, Force, Kind, Time, WindChange } from '@/weather/forecastFacts';

/** By type of token and then by meaning: the words and phrases that have it. */
export const VOCABULARY = {
  area: {
    coast: 'coast, coasts, coastal, coastline, shore, shores, seaside, sea',
    northCoast: 'gulf of finland',
    gulfOfRiga: 'gulf of riga, gulf of livonia',
    islands: 'islands, island, isles, archipelago',
    saaremaa: 'saaremaa',
    hiiumaa: 'hiiumaa',
    inland: 'inland, inlands, interior',
    mainland: 'mainland, continent, continental',
    centre: 'central, centre, center',
    peipsi: 'peipsi, peipus, lake peipsi, lake peipus',
    elsewhere: 'elsewhere, other, rest',
  } satisfies Partial<Record<Area, string>>,

  time: {
    atFirst: 'at first, initially, at the beginning, in the beginning, early night',
    later: 'later, then, afterwards, thereafter',
    beforeMidnight: 'before midnight, first half of the night, first half of night',
    midnight: 'midnight, around midnight',
    afterMidnight: 'after midnight, second half of the night, second half of night',
    byMorning:
      'by morning, by the morning, towards morning, towards the morning, toward morning, before morning, dawn',
    morning: 'morning',
    forenoon: 'forenoon, before noon, before midday, first half of the day, first half of day',
    noon: 'noon, midday, around noon, around midday',
    afternoon: 'afternoon, after noon, after midday, second half of the day, second half of day',
    byEvening: 'by evening, by the evening, towards evening, towards the evening, toward evening',
    evening: 'evening',
  } satisfies Record<Time, string>,

  extent: {
    some: 'locally, local, places, some places, few, some areas, some regions, some parts, isolated, scattered, patches, patchy, here and there, sporadic, single',
    many: 'many, may places, most places, most areas, most regions, most parts, several, widespread, widely, numerous',
    atTimes:
      'at times, from time to time, occasional, occasionally, intermittent, intermittently, periods, sometimes, temporarily',
  } satisfies Record<Extent, string>,

  kind: {
    rain: 'rain, rains, rainy, raining, rainfall, rainfalls',
    showers: 'shower, showers, rain shower, rain showers, rainshowers, showers of rain, showery',
    heavyRain: 'downpour, downpours, cloudburst',
    drizzle: 'drizzle, drizzling, drizzly, drizzling rain',
    freezingRain: 'freezing rain, freezing drizzle, supercooled rain, ice rain, icy rain',
    sleet: 'sleet, wet snow, sleet shower, sleet showers, showers of sleet',
    snow: 'snow, snows, snowy, snowing, snowfall, snowfalls',
    snowShowers: 'snow shower, snow showers, showers of snow, flurries, snow flurries',
    precipitation: 'precipitation, precipitations',
    thunder:
      'thunder, thunders, thundery, thunderstorm, thunderstorms, thunder storm, thunder storms, thundershowers, thunderclouds, thunder clouds, lightning',
    hail: 'hail, hailstorm, hailstorms',
    blizzard: 'blizzard, blizzards, snowstorm, snowstorms, snow storm',
    drifting:
      'drift, drifts, drifting, snow drift, snow drifts, snow drifting, snowdrift, snowdrifts, drifting snow, blowing snow',
    fog: 'fog, fogs, foggy, freezing fog',
    mist: 'mist, misty, haze, hazy',
    groundFrost: 'night frost, night frosts',
    glaze: 'glaze, glazed, glazed ice, glaze ice, glazed frost, icing',
    slippery:
      'slippery, slipperiness, black ice, icy roads, roads are icy, ice on roads, ice on the roads',
    fire: 'fire, wildfire, fire danger, fire risk, fire hazard, danger of fire, risk of fire, danger of forest fire, risk of forest fire',
  } satisfies Partial<Record<Kind, string>>,

  force: {
    light: 'light, weak, slight, some, little, gentle, lightly',
    moderate: 'moderate, moderately, fresh',
    strong:
      'strong, heavy, heavier, heavily, intense, intensive, severe, torrential, stormy, storm, gale',
  } satisfies Record<Force, string>,

  trend: {
    rising:
      'increasing, increase, increases, strengthening, strengthen, strengthens, intensifying, intensify, intensifies, rising, rise, rises, picking up, freshening',
    easing:
      'decreasing, decrease, decreases, weakening, weaken, weakens, easing, ease, eases, abating, abate, abates, subsiding, subside, subsides, reducing, diminishing, calm',
  } satisfies Record<WindChange['trend'], string>,

  unit: {
    ms: 'm/s, m/sec, ms, mps, metres per second, meters per second',
    degrees: '°, ° c, c, degrees, degree',
    otherSpeed: 'km/h, knots, kt, mph, beaufort',
    other:
      'mm, cm, m, km, %, hpa, millimetres, millimeters, centimetres, centimeters, metres, meters, hours, h, am, pm, utc, o clock',
  },

  mark: {
    // Subjects
    wind: 'wind, winds, breeze',
    gust: 'gust, gusts, gusting, squall, squalls',
    gusty: 'gusty, squally',
    variable: 'variable, varying, changeable, various, different',
    temperature: 'temperature, temperatures, temp',
    ground: 'ground, soil, grass',
    frost: 'frost, frosts',
    cloud:
      'cloud, clouds, cloudy, cloudiness, clouding, overcast, sunny, sunshine, sun, bright, fair',
    clear: 'clear, clears, clearing, clearings, clearer, cloudless',
    dry: 'dry, rainless',
    otherSubject:
      'water, wave, waves, sea level, visibility, pressure, humidity, uv, feels, chill, wind chill, apparent, perceived, road temperature, road temperatures, road surface temperature, snow cover, snow depth, snow layer, hoar frost, hoarfrost, rime',
    warmth:
      'heat, heatwave, heat wave, hot, warm, warmer, mild, milder, cool, cooler, cold, colder, chilly, frosty',
    amount: 'amount, total, sum',
    land: 'estonia, country, part, parts, region, regions, area, areas, half, county, counties, districts, border, territory',

    // What is said of them
    not: 'no, not, without, nor, neither, unlikely, improbable, never, free, absent, excluded, ruled out, hardly',
    low: 'low, small, minimal',
    high: 'high, great, extreme, extremely',
    chance:
      'possible, possibly, possibility, may, might, can, could, risk, danger, chance, probable, probably, probability, likely, threat, not excluded, not be excluded, not ruled out, not be ruled out',
    mostly:
      'mainly, mostly, generally, predominantly, largely, especially, significant, considerable, notable, substantial, almost',
    ending:
      'dying, dies, die, stop, stops, stopping, end, ends, ending, cease, ceases, ceasing, away, leaving, leaves, leave, receding, recedes, dissipate, dissipates, dissipating, disperse, disperses, dispersing, disappear, disappears, disappearing, lift, lifts, lifting, fading, fades',
    moving:
      'moving, moves, move, spreading, spreads, spread, reaching, reaches, reach, arriving, arrives, arrive, approaching, expanding, expands, extending, crossing, crosses, passing, passes, eastwards, westwards, northwards, southwards, eastward, westward, northward, southward, northeastwards, southeastwards',
    turning:
      'turning, turns, turn, veering, veers, veer, backing, backs, back, shifting, shifts, shift, becoming, become, changing, changes, change',

    // What holds a sentence together
    in: 'in, on, at, near, along, across, during, under, case',
    from: 'from, since, except',
    after: 'after',
    until: 'until, till',
    to: 'to, upto, into, towards',
    about: 'around, about, approximately, close to',
    beyond: 'over, above, below, more than, exceed, exceeds, exceeding, at least',
    and: 'and, or, /, &',
    with: 'with, accompanied',
    comma: 'but, while, whereas, otherwise, however, although',

    // Real words stay here even when they tell nothing, or "front" would pass for a mistyped "frost".
    filler:
      'a, an, the, of, by, for, is, are, be, being, will, it, its, there, as, well, also, too, up, down, out, off, air, weather, estonian, night, nighttime, tonight, overnight, day, daytime, today, time, early, late, all, whole, everywhere, throughout, again, still, only, even, both, very, quite, rather, somewhat, bit, gradually, slowly, slower, quickly, rapidly, sharply, briefly, brief, short, term, stronger, weaker, more, most, less, difficult, slightly, partly, sky, skies, spells, intervals, cover, thickening, thicker, thick, thin, thinning, dense, narrow, wide, belt, band, zone, front, getting, gets, get, expected, forecast, occur, occurs, occurring, remain, remains, remaining, stay, stays, persist, persists, continue, continues, continuing, continuous, start, starts, starting, begin, begins, beginning, come, comes, coming, bring, brings, bringing, form, forms, forming, develop, develops, developing, fall, falls, falling, drop, drops, dropping, blow, blows, blowing, prevailing, direction, directions, speed, maximum, minimum, max, min, higher, lower, level, surface, mixed, road, roads, streets, conditions, forest, forests, appear, accumulate, add, warning, attention, caution, onshore, windward, leeward, sheltered, valley, height, index, like, open, where, when, if, which, followed, moist, humid, wet, between',
  },
} as const;

export const POINTS = {
  north: 'N',
  northeast: 'NE',
  east: 'E',
  southeast: 'SE',
  south: 'S',
  southwest: 'SW',
  west: 'W',
  northwest: 'NW',
} as const;

/** "West", "western" and "westerly". */
export const POINT_ENDINGS = ['', 'ern', 'erly'] as const;
