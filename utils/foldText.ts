import { normalizeText } from '@/utils/text';

/** Returns a key that is equal for texts that differ only in outer whitespace, NFC or case. */
export function foldText(text: string): string {
  // Lower case alone keeps ß apart from SS, and a final sigma apart from a medial one.
  return normalizeText(text.toLowerCase().toUpperCase());
}
