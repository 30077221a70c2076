import fc from 'fast-check';

import { createSearchIndex, searchArticles } from '@/domain/search';

function buildArticle(id, ...bodyTa) {
  return { id, titleTa: '', bodyTa };
}

function findResults(articles, query, aliases) {
  return searchArticles(createSearchIndex(articles, aliases), query);
}

function findIds(articles, query) {
  return findResults(articles, query).map(({ articleId }) => articleId);
}

/** Searches one paragraph. Returns its marked words, or null when it does not match. */
function findMatch(paragraph, query, aliases) {
  const [result] = findResults([buildArticle('article', paragraph)], query, aliases);
  if (!result) {
    return null;
  }
  const words = result.matchRanges.map(({ start, end }) => paragraph.slice(start, end));
  return { text: words.join(' '), isApproximate: result.isApproximate };
}

describe.each([
  [
    'noun inflection',
    [
      ['திட்டம்', 'திட்டத்தை'],
      ['திட்டம்', 'திட்டங்களுக்கும்'],
      ['திட்டத்தை', 'திட்டங்களில்'],
      ['பள்ளி', 'பள்ளியிலிருந்து'],
      ['அணை', 'அணைகளும்'],
      ['ஆட்சியை', 'ஆட்சியில்'],
      ['நாடு', 'நாட்டின்'],
      ['ஆறு', 'ஆற்றில்'],
      ['கண்', 'கண்ணை'],
      ['நாள்', 'நாட்கள்'],
      ['இந்தியா', 'இந்தியாவுக்கு'],
      ['தலைவர்', 'தலைவரானார்'],
      ['முகாம்', 'முகாமை'],
      ['மாநிலம்', 'மாநில'],
      ['மாணவன்', 'மாணவர்கள்'],
    ],
  ],
  [
    'verb inflection',
    [
      ['பிறந்தார்', 'பிறந்த'],
      ['படித்தார்', 'படிக்கிறார்'],
      ['திறந்தார்', 'திறக்கப்பட்டன'],
      ['வழங்கிய', 'வழங்கினார்'],
      ['படித்தார்', 'படிக்க'],
      ['செய்து', 'செய்யப்பட்டது'],
    ],
  ],
  [
    'sandhi',
    [
      ['உணவு', 'உணவுத்'],
      ['கல்விச்', 'கல்வியைப்'],
    ],
  ],
  [
    'spelling variants',
    [
      ['காமராஜர்', 'காமராசரின்'],
      ['காமராஜ்', 'காமராசரின்'],
      ['காமராசு', 'காமராசருக்கு'],
      ['காமராசர்', 'காமராஜ்'],
      ['ராஜாஜி', 'இராஜாஜியின்'],
      ['காங்கிரசு', 'காங்கிரஸ்'],
      ['இயக்குனர்', 'இயக்குநர்'],
      ['விருதுபட்டி', 'விருதுப்பட்டியில்'],
      ['வேதாரணியம்', 'வேதாரண்யத்தில்'],
      ['நாகர்கோயில்', 'நாகர்கோவில்'],
    ],
  ],
  [
    'compounds',
    [
      ['பள்ளி', 'பள்ளி பள்ளிக்கூடம்'],
      ['பள்ளி', 'தொடக்கப்பள்ளிகள்'],
      ['திட்டம்', 'இத்திட்டத்தின்'],
      ['விருது', 'இவ்விருதை'],
      ['விருது நகர்', 'விருதுநகரில்'],
      ['முதல் அமைச்சர்', 'முதலமைச்சர்'],
      ['மதியஉணவு', 'மதிய உணவுத்'],
    ],
  ],
  [
    'Latin letters',
    [
      ['kamarajar', 'காமராசரின்'],
      ['kamaraj', 'காமராசர்'],
      ['KAMARAJ', 'காமராசருக்கு'],
      ['kāmarāj', 'காமராசர்'],
      ['mathiya unavu', 'மதிய உணவுத்'],
      ['mathiyaunavu', 'மதிய உணவு'],
      ['virudhunagar', 'விருதுநகரில்'],
      ['virudhu nagar', 'விருதுநகர்'],
      ['thittam', 'திட்டங்கள்'],
      ['tamil', 'தமிழில்'],
      ['vetri', 'வெற்றி'],
      ['nehru', 'நேருவின்'],
      ['satyamurthy', 'சத்தியமூர்த்தி'],
      ['kalviக்கு', 'கல்விக்கு'],
      ['kamaraj திட்டம்', 'காமராசர் திட்டம்'],
    ],
  ],
  [
    'numbers',
    [
      ['1954', '1954இல்'],
      ['1954இல்', '1954ஆம்'],
      ['1954-ல்', '1954'],
      ['1954 இல்', '1954'],
      ['1954il', '1954இல்'],
      ['௧௯௫௪', '1954'],
      ['12000', '12,000'],
    ],
  ],
  [
    'an unfinished word',
    [
      ['க', 'கல்வி'],
      ['கல்வ', 'கல்வி'],
      ['கல', 'கலந்த கல்வி'],
      ['காமரா', 'காமராசர்'],
      ['virudh', 'விருதுநகர்'],
      ['மதிய உண', 'மதிய உணவு'],
      ['195', '1954'],
    ],
  ],
  [
    'Unicode forms',
    [
      ['தொழில்'.normalize('NFD'), 'தொழில்'],
      ['தொழில்', 'தொழில்'.normalize('NFD')],
      ['கல்\u200Cவி', 'கல்வி'],
      ['கல்வி', 'கல்\u200Dவியில்'],
    ],
  ],
])('%s', (_, cases) => {
  test.each(cases)('%s finds %s', (query, text) => {
    expect(findMatch(`ஓர் (${text}).`, query)).toEqual({ text, isApproximate: false });
  });
});

describe('unrelated words', () => {
  test.each([
    ['கல்வி', 'கல்'],
    ['கலை', 'கல்'],
    ['சிறை', 'சிறு'],
    ['அரசு', 'அரசியல்'],
    ['மதிய', 'மத்திய'],
    ['பள்ளி', 'பல்லி'],
    ['நாட்கள்', 'நாட்டில்'],
    ['பட்டம்', 'புறப்பட்ட'],
    ['19', '1954'],
  ])('%s does not mark %s', (query, other) => {
    expect(findMatch(`${other} ${query}`, query).text).toBe(query);
  });

  test('a year does not match a similar year', () => {
    expect(findMatch('1954', '1955')).toBeNull();
  });

  test('a word unlike any in the text finds nothing', () => {
    expect(findMatch('கல்வி கொடுத்த காமராசர்', 'computer')).toBeNull();
  });
});

describe('approximate results', () => {
  test.each([
    ['கள்வி', 'கல்வியை'],
    ['virudhunager', 'விருதுநகரில்'],
    ['elavasam', 'இலவசம்'],
    ['february', 'பிப்ரவரி'],
  ])('the misspelling %s finds %s', (query, text) => {
    expect(findMatch(text, query)).toEqual({ text, isApproximate: true });
  });

  test('an article that lacks a term is approximate', () => {
    expect(findMatch('வைகை அணை', 'மேட்டூர் அணை')).toEqual({ text: 'அணை', isApproximate: true });
  });
});

describe('several terms', () => {
  test('an article with every term excludes those with fewer', () => {
    const articles = [buildArticle('one', 'உணவு'), buildArticle('both', 'மதிய நேரம்', 'உணவு')];

    expect(findIds(articles, 'மதிய உணவு')).toEqual(['both']);
  });

  test.each(['காமராசர் யார்?', 'who is K. Kamaraj', 'கு. காமராசர்'])(
    'question words and initials are ignored in %s',
    (query) => {
      expect(findMatch('காமராசர் கல்வி', query)).toEqual({
        text: 'காமராசர்',
        isApproximate: false,
      });
    },
  );

  test('the result points to the paragraph that has the phrase', () => {
    const article = buildArticle('article', 'உணவு', 'உணவு தரும் மதிய நேரம்', 'மதிய உணவு');

    expect(findResults([article], 'மதிய உணவு')[0].paragraphIndex).toBe(2);
  });
});

describe('ranking', () => {
  test('an inflection in a title ranks above exact matches in a body', () => {
    const articles = [
      buildArticle('body', 'அணை அணை அணை'),
      { id: 'title', titleTa: 'அணைகளும்', bodyTa: ['பாசனம்'] },
    ];

    expect(findIds(articles, 'அணை')).toEqual(['title', 'body']);
  });

  test('the typed form ranks above its other inflections', () => {
    const articles = [buildArticle('other', 'திட்டங்கள்'), buildArticle('typed', 'திட்டத்தை')];

    expect(findIds(articles, 'thittathai')).toEqual(['typed', 'other']);
  });

  test.each([
    ['mathiya', 'midday'],
    ['maththiya', 'central'],
  ])('%s ranks its closest spelling first', (query, expectedId) => {
    const articles = [buildArticle('central', 'மத்திய மத்திய'), buildArticle('midday', 'மதிய')];

    expect(findIds(articles, query)[0]).toBe(expectedId);
  });

  test('more occurrences break a tie', () => {
    const articles = [buildArticle('once', 'அணை'), buildArticle('twice', 'அணை', 'அணை')];

    expect(findIds(articles, 'அணை')).toEqual(['twice', 'once']);
  });
});

test('a match in the title alone points to the first paragraph', () => {
  const article = { id: 'dams', titleTa: 'வைகை அணை', bodyTa: ['பாசனம்', 'நீர்'] };

  expect(findResults([article], 'அணை')).toEqual([
    {
      articleId: 'dams',
      paragraphIndex: 0,
      matchRanges: [],
      titleRanges: [{ start: 5, end: 8 }],
      isApproximate: false,
    },
  ]);
});

describe('aliases', () => {
  const aliases = [
    { terms: ['dam'], targets: ['அணை'] },
    { terms: ['library'], targets: ['நூலகம்'] },
    { terms: ['midday meal'], targets: ['மதிய உணவு'] },
    { terms: ['chief minister', 'முதல்வர்'], targets: ['முதலமைச்சர்'] },
  ];

  test.each([
    ['Dams', 'அணையை'],
    ['libraries', 'நூலகங்கள்'],
    ['the chief minister', 'முதலமைச்சராக'],
    ['chief min', 'முதலமைச்சர்'],
    ['vaigai dam', 'வைகை அணை'],
    ['முதல்வர்', 'முதல்வர் முதலமைச்சர்'],
  ])('%s finds %s', (query, text) => {
    expect(findMatch(text, query, aliases)).toEqual({ text, isApproximate: false });
  });

  test('an English word is not also matched by its sound', () => {
    expect(findMatch('தம் அணை', 'dam', aliases).text).toBe('அணை');
  });

  test('a target phrase matches only adjacent words', () => {
    expect(findMatch('மதிய நேர உணவு', 'midday meal', aliases)).toBeNull();
  });
});

describe('arbitrary input', () => {
  const paragraph = 'காமராசர் 1956இல் மதிய உணவுத் திட்டத்தைத் தொடங்கினார்.';

  test.each([
    '',
    '   ',
    '?!.',
    '😀🙏',
    '.*',
    '([\\',
    'ா',
    '\u200D',
    '\uD83D',
    'constructor',
    '学校',
  ])('%j finds nothing', (query) => {
    expect(findMatch(paragraph, query)).toBeNull();
  });

  test('symbols around a word are ignored', () => {
    expect(findMatch(paragraph, '😀 ^(உணவு)*$').text).toBe('உணவுத்');
  });

  test('a pasted page finds its source', () => {
    expect(findMatch(paragraph, `${paragraph} `.repeat(2000))).toEqual({
      text: 'காமராசர் 1956இல் மதிய உணவுத் திட்டத்தைத் தொடங்கினார்',
      isApproximate: false,
    });
  });

  test('ranges are ordered, disjoint and inside the paragraph', () => {
    const characterArbitrary = fc.oneof(
      { weight: 5, arbitrary: fc.constantFrom(...'கதமலஅஇாிுெ்kath1௧ -\u200C') },
      { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 1 }) },
    );
    const textArbitrary = fc.string({ unit: characterArbitrary, maxLength: 40 });

    const property = fc.property(textArbitrary, textArbitrary, (text, query) => {
      const body = `${text} ${query}`;
      const ranges = findResults([buildArticle('article', body)], query).flatMap(
        ({ matchRanges }) => matchRanges,
      );
      const offsets = [0, ...ranges.flatMap(({ start, end }) => [start, end]), body.length];

      expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
    });
    fc.assert(property, { seed: 1903, numRuns: 300 });
  });
});
