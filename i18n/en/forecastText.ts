/** The writer gives each sentence its capital. */
export const forecastText = {
  temperature: 'Temperature {{range}}.',
  upTo: 'up to {{value}}',
  atLeast: 'at least {{value}}',
  directions: {
    N: 'northerly',
    NE: 'north-easterly',
    E: 'easterly',
    SE: 'south-easterly',
    S: 'southerly',
    SW: 'south-westerly',
    W: 'westerly',
    NW: 'north-westerly',
  },
  wind: {
    one: '{{a}} wind',
    two: '{{a}} to {{b}} wind',
    three: '{{a}}, {{b}} or {{c}} wind',
    variable: 'variable wind',
  },
  inland: {
    directionAndSpeed: 'Inland, {{wind}} {{speed}}',
    direction: 'Inland, {{wind}}',
    speed: 'Inland, wind {{speed}}',
    withGusts: '{{steady}}, gusts up to {{gust}}.',
    gustsAlone: 'Inland, gusts up to {{gust}}.',
  },
  /** In the form that the notes below need. */
  places: {
    Harku: 'Harku',
    Jõhvi: 'Jõhvi',
    Tartu: 'Tartu',
    Pärnu: 'Pärnu',
    Kuressaare: 'Kuressaare',
    Türi: 'Türi',
  },
  list: '{{others}} and {{last}}',
  localSky: '{{weather}} in {{places}}.',
  colder: 'Colder in {{places}}, {{range}}.',
  warmer: 'Warmer in {{places}}, {{range}}.',
  skyAnd: {
    colder: '{{weather}} in {{places}}, where it will be colder, {{range}}.',
    warmer: '{{weather}} in {{places}}, where it will be warmer, {{range}}.',
  },
  nothing: 'The agency has given no forecast for this time.',
} as const;
