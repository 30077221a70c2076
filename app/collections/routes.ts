import { CollectionDetailScreen } from '@/app/collections/CollectionDetailScreen';
import { CollectionEditorScreen } from '@/app/collections/CollectionEditorScreen';
import { CollectionPickerScreen } from '@/app/collections/CollectionPickerScreen';
import { CollectionsScreen } from '@/app/collections/CollectionsScreen';
import type { RouteDefinition } from '@/types/navigation';

export const COLLECTION_ROUTES: RouteDefinition[] = [
  { name: 'Collections', component: CollectionsScreen },
  { name: 'CollectionDetail', component: CollectionDetailScreen },
  { name: 'CollectionEditor', component: CollectionEditorScreen, isModal: true },
  { name: 'CollectionPicker', component: CollectionPickerScreen, isModal: true },
];
