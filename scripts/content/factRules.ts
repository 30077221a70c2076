import { type Fact, getById, type Source, sources } from '@/scripts/content/evidence';

const OFFICIAL_SOURCE_KINDS = ['textbook', 'statute', 'government'];
const PUBLISHING_PROHIBITION = /do not publish/i;
const QUIZ_PROHIBITION = /do not quiz|not suitable quiz material/i;

export function isPublishable(fact: Fact): boolean {
  return !PUBLISHING_PROHIBITION.test(fact.note);
}

/** A government page whose `sourceGroup` is wikipedia repeats Wikipedia, so it is not official. */
function isOfficialSource({ kind, sourceGroup }: Source): boolean {
  return OFFICIAL_SOURCE_KINDS.includes(kind) && sourceGroup !== 'wikipedia';
}

function hasOfficialSource(fact: Fact): boolean {
  return fact.sourceIds.some((id) => isOfficialSource(getById(sources, id)));
}

export function isQuizzable(fact: Fact): boolean {
  if (QUIZ_PROHIBITION.test(fact.note)) {
    return false;
  }
  return (
    fact.status === 'corroborated' || (fact.status === 'single-source' && hasOfficialSource(fact))
  );
}
