import badges from '@/content/badges.json';
import type { Badge } from '@/types/content';

export const BADGES = badges as readonly Badge[];
