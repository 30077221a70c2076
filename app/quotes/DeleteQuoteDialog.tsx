import type { ReactElement } from 'react';

import { Dialog } from '@/components/Dialog';
import { IconTile } from '@/components/IconTile';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { QUOTE_STRINGS } from '@/constants/strings/quotes';
import { useDeleteSavedQuote } from '@/hooks/useSavedQuotes';

interface DeleteQuoteDialogProps {
  quoteId: string;
  onClose: () => void;
}

export function DeleteQuoteDialog({ quoteId, onClose }: DeleteQuoteDialogProps): ReactElement {
  const deleteQuote = useDeleteSavedQuote();
  return (
    <Dialog
      illustration={<IconTile name="trash-outline" tone="error" size={56} />}
      title={QUOTE_STRINGS.deleteTitle}
      message={QUOTE_STRINGS.deleteMessage}
      confirmButton={{
        variant: 'danger',
        label: COMMON_STRINGS.delete,
        isBusy: deleteQuote.isPending,
        onPress: () => deleteQuote.mutate(quoteId, { onSettled: onClose }),
      }}
      onCancel={onClose}
    />
  );
}
