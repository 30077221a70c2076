/** The grammar that `findLemmas` undoes. Write a suffix as it is spelled alone: இல், not ில். */

export type EndingChange = readonly [ending: string, replacement: string];

/** Repeats the first consonant of the next word: உணவுத் திட்டம். */
export const SANDHI_CONSONANTS = ['க்', 'ச்', 'த்', 'ப்'];

/** "Also", "indeed", "or": பள்ளியும், பள்ளியே. */
const CLITICS = ['உம்', 'ஏ', 'ஓ', 'ஏயே', 'உமே', 'ஆவது', 'தான்', 'த்தான்'];

/** "As", "being", "became": தலைவராக, தலைவரானார். */
const ADVERBIALS = ['ஆக', 'ஆன', 'ஆய்', 'ஆகிய', 'ஆகும்', 'ஆனது', 'ஆனார்', 'உமாக', 'உமான'];

/** The case endings, with the postpositions that are written as part of them. */
const CASE_ENDINGS = [
  ...['ஐ', 'இனை'], // accusative
  ...['ஆல்', 'இனால்', 'ஓடு', 'உடன்'], // instrumental and sociative
  ...['க்கு', 'உக்கு', 'இற்கு', 'க்குள்', 'உக்குள்', 'இற்குள்'], // dative
  ...['இலிருந்து', 'இடமிருந்து'], // ablative
  ...['இன்', 'அது', 'உடைய', 'இனுடைய'], // genitive
  ...['இல்', 'இடம்', 'இடையே', 'இலுள்ள'], // locative
  ...['அன்று', 'இன்போது', 'இன்படி', 'ஐயடுத்து', 'ஐயொட்டி'], // "on", "during", "as per", "after"
];

const PLURALS = ['கள்', 'க்கள்'];

/** A word has at most one suffix from each layer. The outermost layer comes first. */
export const SUFFIX_LAYERS: readonly (readonly string[])[] = [
  CLITICS,
  ADVERBIALS,
  CASE_ENDINGS,
  PLURALS,
];

/** Restores a stem that a suffix starting with a vowel has changed. */
export const CHANGES_BEFORE_VOWEL: readonly EndingChange[] = [
  ['', 'உ'], // உணவை, உணவு
  ['அத்த்', 'அம்'], // திட்டத்தை, திட்டம்
  // A glide between two vowels: பள்ளியில், பள்ளி
  ['இய்', 'இ'],
  ['ஈய்', 'ஈ'],
  ['ஏய்', 'ஏ'],
  ['ஐய்', 'ஐ'],
  ['ஆகவ்', 'ஆக'],
  ['ஆவ்', 'ஆ'],
  ['உவ்', 'உ'],
  ['ஊவ்', 'ஊ'],
  ['ஓவ்', 'ஓ'],
  // A doubled consonant: நாட்டில், நாடு; கண்ணை, கண்
  ['ட்ட்', 'டு'],
  ['ட்ட்', 'ட்'],
  ['ற்ற்', 'று'],
  ['ச்ச்', 'ஸ்'],
  ['ண்ண்', 'ண்'],
  ['ன்ன்', 'ன்'],
  ['ல்ல்', 'ல்'],
  ['ள்ள்', 'ள்'],
  ['ய்ய்', 'ய்'],
];

/** Restores a stem that a suffix starting with a consonant has changed. */
export const CHANGES_BEFORE_CONSONANT: readonly EndingChange[] = [
  ['ங்', 'ம்'], // திட்டங்கள், திட்டம்
  ['ஆட்', 'ஆள்'], // நாட்கள், நாள்
  ['உட்', 'உள்'], // பொருட்கள், பொருள்
  ['ற்', 'ல்'], // சொற்கள், சொல்
];

/** Restores a word that qualifies the next one: மாநில அரசு, இந்திய அரசு, நாட்டு மக்கள். */
export const QUALIFIER_ENDINGS: readonly EndingChange[] = [
  ['அ', 'அம்'],
  ['அ', 'ஆ'],
  ['அத்து', 'அம்'],
  ['ட்டு', 'டு'],
  ['ற்று', 'று'],
  // A verb before another verb: வாழ்ந்து வந்தார், படித்து முடித்தார்
  ['ர்ந்து', 'ர்'],
  ['ழ்ந்து', 'ழ்'],
  ['அந்து', 'அ'],
  ['இந்து', 'இ'],
  ['ஐந்து', 'ஐ'],
  ['ர்த்து', 'ர்'],
  ['இத்து', 'இ'],
  ['ய்து', 'ய்'],
  ['ங்கி', 'ங்கு'],
  // An infinitive: செய்ய வேண்டும், வழங்க முடியும், படிக்கச் சென்றார்
  ['ய்ய', 'ய்'],
  ['ங்க', 'ங்கு'],
  ['இக்க', 'இ'],
  ['ஐக்க', 'ஐ'],
];

/** Dictionary forms that count as one word. */
export const LEMMA_VARIANTS: readonly EndingChange[] = [
  // A loanword with a Tamil ending: காங்கிரசு, காங்கிரஸ்; நடராசர், நடராசன், நடராஜ்
  ['சு', 'ஸ்'],
  ['ராசர்', 'ராஜ்'],
  ['ராசன்', 'ராஜ்'],
  // The singular of a respectful noun: மாணவன், மாணவர்
  ['வன்', 'வர்'],
];

/** What follows the tense marker of a verb: பிறந்தார், பிறந்தது, பிறந்த. */
export const VERB_ENDINGS = [
  'அ',
  'ஆர்',
  'ஆன்',
  'ஆள்',
  'அனர்',
  'அன',
  'அது',
  'அவர்',
  'உள்ளார்',
  'உள்ளது',
  'உள்ளனர்',
];

/** Replaces a tense marker with the end of the verb root. */
export const TENSE_MARKERS: readonly EndingChange[] = [
  // Past
  ['ந்த்', ''], // வாழ்ந்தார், வாழ்
  ['இத்த்', 'இ'], // படித்தார், படி
  ['உத்த்', 'உ'], // கொடுத்தார், கொடு
  ['ஐத்த்', 'ஐ'], // அமைத்தார், அமை
  ['ர்த்த்', 'ர்'], // சேர்த்தார், சேர்
  ['ய்த்', 'ய்'], // செய்தார், செய்
  ['இன்', 'உ'], // வழங்கினார், வழங்கு
  ['இன்', 'இய'], // வழங்கினார், வழங்கிய
  ['ங்கிய்', 'ங்கு'], // வழங்கியது, வழங்கு
  ['ன்ற்', 'ன்ற'], // வென்றார், வென்ற
  ['ற்ற்', 'ற்ற'], // பெற்றார், பெற்ற
  ['ட்ட்', 'ட்ட'], // கேட்டார், கேட்ட
  // Present
  ['கிற்', ''], // வாழ்கிறார், வாழ்
  ['க்கிற்', ''], // படிக்கிறார், படி
  // Passive
  ['அப்பட்ட்', 'உ'], // வழங்கப்பட்டது, வழங்கு
  ['ய்யப்பட்ட்', 'ய்'], // செய்யப்பட்டது, செய்
  ['க்கப்பட்ட்', ''], // திறக்கப்பட்டது, திற
];
