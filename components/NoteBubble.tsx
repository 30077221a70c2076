import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { ANNOTATION_STRINGS } from '@/constants/strings/annotations';
import { useTheme } from '@/context/ThemeContext';
import type { Note } from '@/types/annotations';

const MAX_LINE_COUNT = 6;

interface NoteBubbleProps {
  note: Note;
  onPress: () => void;
}

/** A note inside a list card, with the button that opens its editor. */
export function NoteBubble({ note, onPress }: NoteBubbleProps): ReactElement {
  const navigation = useNavigation();
  const { colors, outline, isLargeText } = useTheme();
  const backgroundColor = colors.surfaceVariant;
  return (
    <View style={[styles.bubble, !isLargeText && styles.horizontal, outline, { backgroundColor }]}>
      <Touchable
        aria-label={`${ANNOTATION_STRINGS.kindNames.note}: ${note.text}`}
        onPress={onPress}
        style={[styles.text, !isLargeText && styles.besideButton]}
      >
        <AppText numberOfLines={MAX_LINE_COUNT}>{note.text}</AppText>
      </Touchable>
      <IconButton
        icon="pencil"
        size={isLargeText ? 26 : 18}
        color="primary"
        label={ANNOTATION_STRINGS.editNote}
        onPress={() => navigation.navigate('NoteEditor', { noteId: note.id })}
        style={isLargeText && styles.trailingButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { marginHorizontal: SPACING.md, marginBottom: SPACING.md, borderRadius: RADII.control },
  horizontal: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { padding: SPACING.md },
  besideButton: { flex: 1, paddingRight: 0 },
  trailingButton: { alignSelf: 'flex-end' },
});
