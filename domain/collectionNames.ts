import type { Collection } from '@/types/collections';
import { foldText } from '@/utils/foldText';

/** Whether another collection has the same name after trimming, NFC and case folding. */
export function isNameTaken({ id, name }: Collection, collections: readonly Collection[]): boolean {
  const foldedName = foldText(name);
  return collections.some((other) => other.id !== id && foldText(other.name) === foldedName);
}
