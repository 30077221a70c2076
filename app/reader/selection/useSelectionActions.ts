import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';

import { READER_STRINGS } from '@/constants/strings/reader';
import { useToast } from '@/context/ToastContext';
import { getEnclosingSentences, type Selection } from '@/domain/selection';
import { splitSentences } from '@/domain/sentences';
import { useAddHighlight, useDeleteAnnotation, useRecolourHighlight } from '@/hooks/useAnnotations';
import { useMakeQuoteCard } from '@/hooks/useMakeQuoteCard';
import type { Annotations, HighlightColour } from '@/types/annotations';
import type { Article } from '@/types/content';
import { isSameRange } from '@/utils/textRange';

export interface SelectionActions {
  /** The colour of the highlight that the selection equals, if there is one. */
  selectedColour: HighlightColour | undefined;
  applyColour: (colour: HighlightColour) => void;
  removeHighlight: () => void;
  editNote: () => void;
  addToCollection: () => void;
  makeStudyCard: () => void;
  makeQuoteCard: () => void;
  copyText: () => void;
}

export function useSelectionActions(
  article: Article,
  { highlights, notes }: Annotations,
  { paragraphIndex: paragraph, range }: Selection,
  closePanel: () => void,
): SelectionActions {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const addHighlight = useAddHighlight();
  const recolourHighlight = useRecolourHighlight();
  const deleteAnnotation = useDeleteAnnotation();
  const makeQuoteCard = useMakeQuoteCard();

  const articleId = article.id;
  const paragraphText = article.bodyTa[paragraph] ?? '';
  const selectedText = paragraphText.slice(range.start, range.end);
  const highlight = highlights.find(
    (row) => row.paragraph === paragraph && isSameRange(row, range),
  );

  function openCollectionPicker({ id }: { id: string }): void {
    navigation.navigate('CollectionPicker', { kind: 'highlight', refId: id });
  }

  return {
    selectedColour: highlight?.colour,
    applyColour(colour) {
      if (highlight) recolourHighlight.mutate({ highlightId: highlight.id, colour });
      else addHighlight.mutate({ articleId, paragraph, ...range, colour });
    },
    removeHighlight() {
      if (highlight) deleteAnnotation({ kind: 'highlight', id: highlight.id });
      closePanel();
    },
    editNote() {
      const note = highlight && notes.find(({ highlightId }) => highlightId === highlight.id);
      const position = { articleId, paragraph, highlightId: highlight?.id ?? null };
      navigation.navigate('NoteEditor', note ? { noteId: note.id } : position);
    },
    addToCollection() {
      if (highlight) return openCollectionPicker(highlight);
      addHighlight.mutate(
        { articleId, paragraph, ...range, colour: 'yellow' },
        { onSuccess: openCollectionPicker },
      );
    },
    makeStudyCard() {
      const { start, end } = getEnclosingSentences(range, splitSentences(paragraphText));
      navigation.navigate('CardEditor', {
        articleId,
        sentence: paragraphText.slice(start, end),
        selection: { start: range.start - start, end: range.end - start },
      });
    },
    makeQuoteCard: () => makeQuoteCard({ articleId, textTa: selectedText }),
    async copyText() {
      const isCopied = await Clipboard.setStringAsync(selectedText).catch(() => false);
      if (!isCopied) return showToast({ message: READER_STRINGS.copyFailed, isError: true });
      showToast({ message: READER_STRINGS.copied });
      closePanel();
    },
  };
}
