import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { READER_STRINGS } from '@/constants/strings/reader';
import { useTheme } from '@/context/ThemeContext';
import type { Note } from '@/types/annotations';

export function ParagraphNote({ note }: { note: Note }): ReactElement {
  const navigation = useNavigation();
  const { colors, outline } = useTheme();
  return (
    <Touchable
      aria-label={`${READER_STRINGS.note}: ${note.text}`}
      onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
      style={[styles.note, outline, { backgroundColor: colors.accentContainer }]}
    >
      <Icon name="chatbox-ellipses" size={20} color="onAccentContainer" />
      <AppText numberOfLines={3} style={styles.text}>
        {note.text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.screen,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  text: { flex: 1 },
});
