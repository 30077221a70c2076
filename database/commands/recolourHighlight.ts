import { updateHighlightColour } from '@/database/repositories/annotations';
import type { HighlightColour } from '@/types/annotations';
import type { CommandContext } from '@/types/database';

export interface ColourChange {
  highlightId: string;
  colour: HighlightColour;
}

export function recolourHighlight(
  { database }: CommandContext,
  { highlightId, colour }: ColourChange,
): Promise<void> {
  return database.runTransaction((transaction) =>
    updateHighlightColour(transaction, highlightId, colour),
  );
}
