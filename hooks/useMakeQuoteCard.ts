import { useNavigation } from '@react-navigation/native';

import { QUOTE_STRINGS } from '@/constants/strings/quotes';
import { useToast } from '@/context/ToastContext';
import { savePassage, type SavePassageResult } from '@/database/commands/savePassage';
import { useCommand } from '@/hooks/useCommand';
import { MAX_PASSAGE_LETTERS, type Passage } from '@/types/quotes';

/** Returns a function that saves a passage and opens it in the studio, or states the length limit. */
export function useMakeQuoteCard(): (passage: Passage) => void {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { mutate } = useCommand(savePassage, { tables: ['quotes'] });

  function handleResult(result: SavePassageResult): void {
    if (result.ok) {
      navigation.navigate('CardStudio', { quoteId: result.quoteId });
    } else {
      const message = QUOTE_STRINGS.formatPassageTooLong(MAX_PASSAGE_LETTERS);
      showToast({ message, isError: true });
    }
  }

  return (passage) => mutate(passage, { onSuccess: handleResult });
}
