import birthInVirudhupatti from '@/content/articles/birth-in-virudhupatti.json';
import claimsAndEvidence from '@/content/articles/claims-and-evidence.json';
import collegesAndLiteracy from '@/content/articles/colleges-and-literacy.json';
import congressVolunteer from '@/content/articles/congress-volunteer.json';
import damsAndIrrigation from '@/content/articles/dams-and-irrigation.json';
import defeatAndReturn from '@/content/articles/defeat-and-return.json';
import dutyBeforeOffice from '@/content/articles/duty-before-office.json';
import freeEducation from '@/content/articles/free-education.json';
import industrialGrowth from '@/content/articles/industrial-growth.json';
import kamarajPlan from '@/content/articles/kamaraj-plan.json';
import kingmaker from '@/content/articles/kingmaker.json';
import lastDays from '@/content/articles/last-days.json';
import learningFromPeople from '@/content/articles/learning-from-people.json';
import livingLegacy from '@/content/articles/living-legacy.json';
import memorials from '@/content/articles/memorials.json';
import middayMeals from '@/content/articles/midday-meals.json';
import noSpecialTreatment from '@/content/articles/no-special-treatment.json';
import politicalAwakening from '@/content/articles/political-awakening.json';
import prisonYears from '@/content/articles/prison-years.json';
import reopeningSchools from '@/content/articles/reopening-schools.json';
import revisionGuide from '@/content/articles/revision-guide.json';
import riseInCongress from '@/content/articles/rise-in-congress.json';
import roadToChiefMinister from '@/content/articles/road-to-chief-minister.json';
import saltSatyagraha from '@/content/articles/salt-satyagraha.json';
import schoolImprovement from '@/content/articles/school-improvement.json';
import schoolYears from '@/content/articles/school-years.json';
import simpleLife from '@/content/articles/simple-life.json';
import stateAndLanguage from '@/content/articles/state-and-language.json';
import threeCabinets from '@/content/articles/three-cabinets.json';
import villageWelfare from '@/content/articles/village-welfare.json';
import { CATEGORIES } from '@/content/categories';
import type { Article } from '@/types/content';

// The content tests validate each file against articleSchema, so start-up does not.
const ARTICLE_FILES = [
  birthInVirudhupatti,
  claimsAndEvidence,
  collegesAndLiteracy,
  congressVolunteer,
  damsAndIrrigation,
  defeatAndReturn,
  dutyBeforeOffice,
  freeEducation,
  industrialGrowth,
  kamarajPlan,
  kingmaker,
  lastDays,
  learningFromPeople,
  livingLegacy,
  memorials,
  middayMeals,
  noSpecialTreatment,
  politicalAwakening,
  prisonYears,
  reopeningSchools,
  revisionGuide,
  riseInCongress,
  roadToChiefMinister,
  saltSatyagraha,
  schoolImprovement,
  schoolYears,
  simpleLife,
  stateAndLanguage,
  threeCabinets,
  villageWelfare,
] as Article[];

/** Every article in reading order: by category, then by `order`. */
export const ARTICLES: readonly Article[] = CATEGORIES.flatMap((category) =>
  ARTICLE_FILES.filter((article) => article.categoryId === category.id).sort(
    (first, second) => first.order - second.order,
  ),
);

export const ARTICLE_IDS: readonly string[] = ARTICLES.map((article) => article.id);

const ARTICLES_BY_ID = new Map(ARTICLES.map((article) => [article.id, article]));

/** Returns undefined for an id that a stored row kept from other content. */
export function findArticle(articleId: string | null): Article | undefined {
  return articleId === null ? undefined : ARTICLES_BY_ID.get(articleId);
}
