import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EditorScreen } from '@/components/EditorScreen';
import { IconButton } from '@/components/IconButton';
import { PassageText } from '@/components/PassageText';
import { PendingScreen } from '@/components/PendingScreen';
import { TextField } from '@/components/TextField';
import { SPACING } from '@/constants/layout';
import { ANNOTATION_STRINGS } from '@/constants/strings/annotations';
import { useTheme } from '@/context/ThemeContext';
import { useDeleteAnnotation, useNoteContent, useSaveNote } from '@/hooks/useAnnotations';
import { NOTE_MAX_LETTERS, type NoteContent, type NoteTarget } from '@/types/annotations';
import type { RouteProps } from '@/types/navigation';
import { normalizeText } from '@/utils/text';

/** Leaves room for the field above the keyboard. */
const PASSAGE_LINE_COUNT = 3;

export function NoteEditorScreen({ route }: RouteProps<'NoteEditor'>): ReactElement {
  const target = route.params;
  const content = useNoteContent(target);
  const title = 'noteId' in target ? ANNOTATION_STRINGS.editNote : ANNOTATION_STRINGS.newNote;
  if (!content) return <PendingScreen title={title} isModal isDeleted={content === null} />;
  return <NoteForm title={title} target={target} content={content} />;
}

interface NoteFormProps {
  title: string;
  target: NoteTarget;
  content: NoteContent;
}

function NoteForm({ title, target, content }: NoteFormProps): ReactElement {
  const { isLargeText } = useTheme();
  const saveNote = useSaveNote();
  const deleteAnnotation = useDeleteAnnotation();
  const [text, setText] = useState(content.text);

  const deleteButton = 'noteId' in target && (
    <IconButton
      icon="trash-outline"
      color="error"
      label={ANNOTATION_STRINGS.deleteLabels.note}
      onPress={() => deleteAnnotation({ kind: 'note', id: target.noteId })}
    />
  );
  // Above the field, a passage in large text would push the field under the keyboard.
  const passageCard = (
    <Card style={styles.passage}>
      <AppText variant="caption" weight="semibold" color="primary">
        {content.articleTitle}
      </AppText>
      <PassageText
        passage={content.passage}
        numberOfLines={isLargeText ? undefined : PASSAGE_LINE_COUNT}
      />
    </Card>
  );
  return (
    <EditorScreen
      title={title}
      headerActions={deleteButton}
      hasChanges={normalizeText(text) !== content.text}
      onSave={async () => (await saveNote.mutateAsync({ target, text })) === 'saved'}
    >
      {!isLargeText && passageCard}
      <TextField
        label={ANNOTATION_STRINGS.noteField}
        placeholder={ANNOTATION_STRINGS.notePlaceholder}
        value={text}
        onChangeText={setText}
        maxLetters={NOTE_MAX_LETTERS}
        isSubmitted={!saveNote.isIdle}
        multiline
        autoFocus
      />
      {isLargeText && passageCard}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  passage: { gap: SPACING.xs },
});
