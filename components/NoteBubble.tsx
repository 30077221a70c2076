import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { ANNOTATION_STRINGS } from '@/constants/strings/annotations';
import { useTheme } from '@/context/ThemeContext';
import type { Note } from '@/types/annotations';

interface NoteBubbleProps {
  note: Note;
  numberOfLines?: number;
  /** By default a press opens the editor. With `onPress`, a separate button opens it. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A note below its paragraph or passage. */
export function NoteBubble({
  note,
  numberOfLines = 6,
  onPress,
  style,
}: NoteBubbleProps): ReactElement {
  const navigation = useNavigation();
  const { colors, outline, isLargeText } = useTheme();
  const backgroundColor = colors.accentContainer;
  const openEditor = (): void => navigation.navigate('NoteEditor', { noteId: note.id });
  return (
    <View style={[styles.bubble, outline, { backgroundColor }, style]}>
      <Touchable
        aria-label={`${ANNOTATION_STRINGS.kindNames.note}: ${note.text}`}
        onPress={onPress ?? openEditor}
        style={[styles.content, !isLargeText && styles.horizontal]}
      >
        <View style={styles.icon}>
          <Icon name="chatbox-ellipses" size={isLargeText ? 26 : 20} color="onAccentContainer" />
        </View>
        <AppText
          numberOfLines={numberOfLines}
          style={!isLargeText && [styles.text, onPress && styles.besideButton]}
        >
          {note.text}
        </AppText>
      </Touchable>
      {onPress && (
        <IconButton
          icon="pencil"
          size={isLargeText ? 26 : 18}
          color="onAccentContainer"
          label={ANNOTATION_STRINGS.editNote}
          onPress={openEditor}
          style={styles.editButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { marginHorizontal: SPACING.md, marginBottom: SPACING.md, borderRadius: RADII.control },
  content: { gap: SPACING.sm, padding: SPACING.md },
  horizontal: { flexDirection: 'row' },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
  besideButton: { marginRight: SPACING.xl },
  editButton: { position: 'absolute', top: 0, right: 0 },
});
