import { z } from 'zod';

import { createTextSchema, dateTimeSchema, idSchema, indexSchema } from '@/types/fields';

export const COLLECTION_NAME_MAX_LETTERS = 40;

export const collectionSchema = z.object({
  id: idSchema,
  name: createTextSchema(COLLECTION_NAME_MAX_LETTERS),
  createdAt: dateTimeSchema,
});
export type Collection = z.infer<typeof collectionSchema>;

export const collectionItemSchema = z.object({
  id: idSchema,
  collectionId: idSchema,
  kind: z.enum(['article', 'highlight']),
  refId: idSchema,
  position: indexSchema,
});
export type CollectionItem = z.infer<typeof collectionItemSchema>;

export type CollectionItemReference = Pick<CollectionItem, 'kind' | 'refId'>;

export interface ItemMove {
  item: CollectionItem;
  direction: 'up' | 'down';
}
