import { Share } from 'react-native';

import { ANNOTATION_STRINGS } from '@/constants/strings/annotations';
import { useToast } from '@/context/ToastContext';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';

/** In UTF-16 units. Android copies the text through a 1 MB Binder buffer several times. */
const MAX_SHARE_LENGTH = 100_000;

/** Returns a function that opens the system share sheet with plain text. */
export function useShareText(): (message: string) => void {
  const { showToast } = useToast();
  return useDoubleTapGuard((message: string) => {
    if (message.length > MAX_SHARE_LENGTH) {
      showToast({ message: ANNOTATION_STRINGS.shareTooLong, isError: true });
      return;
    }
    Share.share({ message }).catch((error: unknown) => {
      console.error('Share.share failed', error);
      showToast({ message: ANNOTATION_STRINGS.shareFailed, isError: true });
    });
  });
}
