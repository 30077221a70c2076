import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppearanceSheet } from '@/app/reader/AppearanceSheet';
import { ArticleMenuSheet } from '@/app/reader/ArticleMenuSheet';
import type { ArticleViewport } from '@/app/reader/ArticleViewport';
import { useViewportState } from '@/app/reader/useViewportState';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/ScreenHeader';
import { APPEARANCE_STRINGS } from '@/constants/strings/appearance';
import { READER_STRINGS } from '@/constants/strings/reader';
import { useToggleBookmark } from '@/hooks/useAnnotations';
import { playHaptic } from '@/services/haptics';
import type { Bookmark } from '@/types/annotations';

type SheetName = 'appearance' | 'menu';

interface ReaderToolbarProps {
  articleId: string;
  bookmarks: readonly Bookmark[];
  viewport: ArticleViewport;
  isListening: boolean;
  onToggleListen: () => void;
  onOpenSheet: () => void;
}

/** The icons show the result. A toast would cover the selection panel or replace an undo offer. */
function confirmToggle({ isBookmarked }: { isBookmarked: boolean }): void {
  const { bookmarkAdded, bookmarkRemoved } = READER_STRINGS;
  playHaptic('selection');
  AccessibilityInfo.announceForAccessibility(isBookmarked ? bookmarkAdded : bookmarkRemoved);
}

export function ReaderToolbar({
  articleId,
  bookmarks,
  viewport,
  isListening,
  onToggleListen,
  onOpenSheet,
}: ReaderToolbarProps): ReactElement {
  const toggleBookmark = useToggleBookmark();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const paragraph = useViewportState(viewport, 'topParagraph');
  const isBookmarked = bookmarks.some((bookmark) => bookmark.paragraph === paragraph);

  function openSheet(name: SheetName): void {
    onOpenSheet();
    setSheetName(name);
  }

  return (
    <>
      <ScreenHeader>
        <IconButton
          role="switch"
          aria-checked={isBookmarked}
          icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
          color={isBookmarked ? 'primary' : 'text'}
          label={READER_STRINGS.bookmark}
          onPress={() =>
            toggleBookmark.mutate({ articleId, paragraph }, { onSuccess: confirmToggle })
          }
        />
        <IconButton
          aria-expanded={isListening}
          icon={isListening ? 'headset' : 'headset-outline'}
          color={isListening ? 'primary' : 'text'}
          label={READER_STRINGS.listen}
          onPress={onToggleListen}
        />
        <IconButton
          icon="text-outline"
          label={APPEARANCE_STRINGS.fontSize}
          onPress={() => openSheet('appearance')}
        />
        <IconButton
          icon="ellipsis-vertical"
          label={READER_STRINGS.more}
          onPress={() => openSheet('menu')}
        />
      </ScreenHeader>
      {sheetName === 'appearance' && <AppearanceSheet onClose={() => setSheetName(null)} />}
      {sheetName === 'menu' && (
        <ArticleMenuSheet articleId={articleId} onClose={() => setSheetName(null)} />
      )}
    </>
  );
}
