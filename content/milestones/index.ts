import earlyLife from '@/content/milestones/early-life.json';
import educationReforms from '@/content/milestones/education-reforms.json';
import legacy from '@/content/milestones/legacy.json';
import publicLife from '@/content/milestones/public-life.json';
import type { Milestone } from '@/types/content';

/** Every milestone in date order. One without a month or day comes first in its year or month. */
export const MILESTONES: readonly Milestone[] = [
  ...earlyLife,
  ...educationReforms,
  ...legacy,
  ...publicLife,
].sort(
  (first, second) =>
    first.year - second.year ||
    (first.month ?? 0) - (second.month ?? 0) ||
    (first.day ?? 0) - (second.day ?? 0),
);
