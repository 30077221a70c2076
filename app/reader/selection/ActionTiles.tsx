import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SelectionActions } from '@/app/reader/selection/useSelectionActions';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import type { Shortcut } from '@/components/ShortcutGrid';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';
import { READER_STRINGS } from '@/constants/strings/reader';
import { MAX_BAR_TEXT_SCALE } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

export function ActionTiles({ actions }: { actions: SelectionActions }): ReactElement {
  const { isLargeText } = useTheme();
  const tiles: Shortcut[] = [
    { icon: 'create-outline', label: READER_STRINGS.note, onPress: actions.editNote },
    {
      icon: 'folder-open-outline',
      label: READER_STRINGS.addToCollection,
      onPress: actions.addToCollection,
    },
    { icon: 'albums-outline', label: READER_STRINGS.makeStudyCard, onPress: actions.makeStudyCard },
    { icon: 'image-outline', label: READER_STRINGS.makeQuoteCard, onPress: actions.makeQuoteCard },
    { icon: 'copy-outline', label: READER_STRINGS.copy, onPress: actions.copyText },
  ];
  return (
    <View style={[styles.row, isLargeText && styles.largeTextRow]}>
      {tiles.map(({ icon, label, onPress }) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.tile}>
          <IconTile name={icon} />
          <AppText variant="caption" weight="semibold" align="center" maxScale={MAX_BAR_TEXT_SCALE}>
            {/* One word a line makes each tile as narrow as its label allows. */}
            {label.replaceAll(' ', '\n')}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  largeTextRow: { columnGap: SPACING.lg },
  tile: { flexGrow: 1, alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
});
