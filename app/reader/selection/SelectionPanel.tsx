import type { Dispatch, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionTiles } from '@/app/reader/selection/ActionTiles';
import { ColourPicker } from '@/app/reader/selection/ColourPicker';
import { useSelectionActions } from '@/app/reader/selection/useSelectionActions';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { CONTENT_COLUMN, RADII, SHADOWS, SPACING } from '@/constants/layout';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { READER_STRINGS } from '@/constants/strings/reader';
import { useTheme } from '@/context/ThemeContext';
import {
  extendToNext,
  extendToSentence,
  removeLastWord,
  type Selection,
  type SelectionAction,
} from '@/domain/selection';
import { splitSentences } from '@/domain/sentences';
import type { Annotations } from '@/types/annotations';
import type { Article } from '@/types/content';
import type { TextRange } from '@/types/text';
import { splitWords } from '@/utils/text';
import { useAnnouncement } from '@/utils/useAnnouncement';

interface SelectionPanelProps {
  article: Article;
  annotations: Annotations;
  selection: Selection;
  /** Receives the heading that names the selected text for a screen reader. */
  headingRef: Ref<View>;
  dispatch: Dispatch<SelectionAction>;
  onClose: () => void;
}

/** The non-modal action sheet. It is laid out below the text, so it never covers the selection. */
export function SelectionPanel({
  article,
  annotations,
  selection,
  headingRef,
  dispatch,
  onClose,
}: SelectionPanelProps): ReactElement {
  const { colors, outline } = useTheme();
  const insets = useSafeAreaInsets();
  const { paragraphIndex, range } = selection;
  const paragraphText = article.bodyTa[paragraphIndex] ?? '';
  const heading = READER_STRINGS.formatSelectedText(paragraphText.slice(range.start, range.end));
  const actions = useSelectionActions(article, annotations, selection, onClose);

  useAnnouncement(heading);

  function changeRange(newRange: TextRange): void {
    dispatch({ type: 'select', paragraphIndex, range: newRange });
  }

  return (
    <View
      testID="selection-panel"
      onAccessibilityEscape={onClose}
      style={[
        outline,
        styles.panel,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface },
      ]}
    >
      <View
        ref={headingRef}
        accessible
        role="heading"
        aria-label={heading}
        accessibilityLanguage="ta"
        style={styles.heading}
      />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.rangeRow}>
          <Chip
            label={READER_STRINGS.sentence}
            accessibilityLabel={READER_STRINGS.extendToSentence}
            onPress={() => changeRange(extendToSentence(range, splitSentences(paragraphText)))}
          />
          <IconButton
            icon="remove-circle-outline"
            color="textSecondary"
            label={READER_STRINGS.removeWord}
            onPress={() => changeRange(removeLastWord(range, splitWords(paragraphText)))}
          />
          <IconButton
            icon="add-circle-outline"
            color="textSecondary"
            label={READER_STRINGS.addWord}
            onPress={() => changeRange(extendToNext(range, splitWords(paragraphText)))}
          />
          <IconButton
            icon="close"
            label={COMMON_STRINGS.close}
            onPress={onClose}
            style={styles.closeButton}
          />
        </View>
        <ColourPicker
          selectedColour={actions.selectedColour}
          onSelect={actions.applyColour}
          onRemove={actions.removeHighlight}
        />
        <ActionTiles actions={actions} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '52%',
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.feature,
    borderTopRightRadius: RADII.feature,
    boxShadow: SHADOWS.floating,
  },
  heading: { height: SPACING.sm },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  rangeRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.xs },
  closeButton: { marginLeft: 'auto' },
});
