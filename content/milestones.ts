import milestones from '@/content/milestones.json';
import type { Milestone } from '@/types/content';

/** In the file's order, which also places the milestones whose month is unknown. */
export const MILESTONES: readonly Milestone[] = milestones;
