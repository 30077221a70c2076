import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { SourceArticleField } from '@/app/cards/SourceArticleField';
import { EditorScreen } from '@/components/EditorScreen';
import { TextField } from '@/components/TextField';
import { CARD_STRINGS } from '@/constants/strings/cards';
import { useSaveCard } from '@/hooks/useStudyCards';
import { CARD_SIDE_MAX_LETTERS, type CardDraft, cardDraftSchema } from '@/types/studyCards';

interface CardFormProps {
  /** Omitted for a new card. */
  cardId?: string;
  initialDraft: CardDraft;
}

export function CardForm({ cardId, initialDraft }: CardFormProps): ReactElement {
  const saveMutation = useSaveCard();
  const [front, setFront] = useState(initialDraft.front);
  const [back, setBack] = useState(initialDraft.back);
  const [articleId, setArticleId] = useState(initialDraft.articleId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const frontRef = useRef<TextInput>(null);
  const backRef = useRef<TextInput>(null);
  const hasChanges =
    front !== initialDraft.front ||
    back !== initialDraft.back ||
    articleId !== initialDraft.articleId;

  async function saveDraft(): Promise<boolean> {
    setIsSubmitted(true);
    const { data: draft, error } = cardDraftSchema.safeParse({ front, back, articleId });
    if (error) {
      // Focusing scrolls the invalid field out from under the keyboard.
      const isFrontInvalid = error.issues.some(({ path }) => path[0] === 'front');
      (isFrontInvalid ? frontRef : backRef).current?.focus();
      return false;
    }
    await saveMutation.mutateAsync({ cardId, draft });
    return true;
  }

  return (
    <EditorScreen
      title={cardId === undefined ? CARD_STRINGS.newCard : CARD_STRINGS.editCard}
      hasChanges={hasChanges}
      onSave={saveDraft}
    >
      <TextField
        ref={frontRef}
        multiline
        autoFocus={initialDraft.front === ''}
        label={CARD_STRINGS.front}
        placeholder={CARD_STRINGS.frontPlaceholder}
        value={front}
        onChangeText={setFront}
        // On a small phone, the keyboard hides the second field.
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => backRef.current?.focus()}
        maxLetters={CARD_SIDE_MAX_LETTERS}
        isSubmitted={isSubmitted}
      />
      <TextField
        ref={backRef}
        multiline
        label={CARD_STRINGS.back}
        placeholder={CARD_STRINGS.backPlaceholder}
        value={back}
        onChangeText={setBack}
        maxLetters={CARD_SIDE_MAX_LETTERS}
        isSubmitted={isSubmitted}
      />
      <SourceArticleField articleId={articleId} onChange={setArticleId} />
    </EditorScreen>
  );
}
