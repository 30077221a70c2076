import { readFileSync } from 'node:fs';

import LICENCE_TEXTS from '@/constants/licenceTexts.json';

/** The app reflows paragraphs and drops the rules drawn with hyphens. */
function extractWords(text: string) {
  return text.split(/\s+/).filter((word) => !/^(-{3,})?$/.test(word));
}

test.each([
  ['font', '@expo-google-fonts/mukta-malar/LICENSE_FONT'],
  ['icons', '@expo/vector-icons/LICENSE'],
])('the %s licence has every word of %s', (licenceId, packagePath) => {
  const installedText = readFileSync(`node_modules/${packagePath}`, 'utf8');

  expect(extractWords(LICENCE_TEXTS[licenceId].join(' '))).toEqual(extractWords(installedText));
});
