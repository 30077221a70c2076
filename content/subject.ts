import subject from '@/content/subject.json';
import type { Subject } from '@/types/content';

export const SUBJECT: Subject = subject;
