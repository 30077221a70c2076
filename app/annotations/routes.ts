import { AnnotationsScreen } from '@/app/annotations/AnnotationsScreen';
import { NoteEditorScreen } from '@/app/annotations/NoteEditorScreen';
import type { RouteDefinition } from '@/types/navigation';

export const ANNOTATION_ROUTES: RouteDefinition[] = [
  { name: 'Annotations', component: AnnotationsScreen },
  { name: 'NoteEditor', component: NoteEditorScreen, isModal: true },
];
