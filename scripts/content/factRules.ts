import { type Fact, getById, sources } from '@/scripts/content/evidence';

const OFFICIAL_SOURCE_KINDS = ['textbook', 'statute', 'government'];
const PUBLISHING_PROHIBITION = /do not publish/i;
const QUIZ_PROHIBITION = /do not quiz|not suitable quiz material/i;

export function isPublishable(fact: Fact): boolean {
  return !PUBLISHING_PROHIBITION.test(fact.note);
}

function hasOfficialSource(fact: Fact): boolean {
  return fact.sourceIds.some((id) => OFFICIAL_SOURCE_KINDS.includes(getById(sources, id).kind));
}

export function isQuizzable(fact: Fact): boolean {
  if (QUIZ_PROHIBITION.test(fact.note)) {
    return false;
  }
  return (
    fact.status === 'corroborated' || (fact.status === 'single-source' && hasOfficialSource(fact))
  );
}
