import { groupBy, sortBy } from './collections';
import { isCourseFinished, omitEndedSchedules } from './medicine';
import { normalizeText } from './text';

/** The optional sections of the report, in document order. */
export const REPORT_SECTION_TITLES = {
  medicines: 'Current medicines',
  adherence: 'Adherence',
  asNeeded: 'As-needed and extra doses',
  vitals: 'Readings',
  diary: 'Symptom diary',
};

export const REPORT_SECTION_NAMES = Object.keys(REPORT_SECTION_TITLES);

const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

// In points. Android's print options accept whole numbers only.
const LETTER_PAGE = { width: 612, height: 792, margin: 40 };
const A4_PAGE = { width: 595, height: 842, margin: 40 };

export function getPageLayout(regionCode) {
  return LETTER_REGION_CODES.includes(regionCode) ? LETTER_PAGE : A4_PAGE;
}

/** "Yarrow-Sam-report-2027-01-12.pdf". Only letters and digits of the name are kept. */
export function buildFileName({ profileName, subject, date, extension }) {
  const nameWords = profileName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${['Yarrow', ...nameWords, subject, date].join('-')}.${extension}`;
}

/** Returns the reason that a medicine is not being taken, or null when it is current. */
export function getInactiveReason(medicine, today) {
  if (medicine.archived) {
    return 'no longer taken';
  }
  if (isCourseFinished(medicine, today)) {
    return 'course finished';
  }
  return medicine.paused ? 'paused' : null;
}

/** Lists the medicines that are being taken, each without its schedules that have ended. */
export function listCurrentMedicines(medicines, today) {
  return medicines
    .filter((medicine) => getInactiveReason(medicine, today) === null)
    .map((medicine) => omitEndedSchedules(medicine, today));
}

/**
 * Returns `{ tag, dayCount, maxSeverity, lastDate }` per symptom of `entries`, which are in time
 * order. The most frequent symptom is first, and tags that differ in case or accents are merged.
 */
export function rankSymptoms(entries) {
  const occurrences = entries.flatMap((entry) => entry.tags.map((tag) => ({ ...entry, tag })));
  const groups = groupBy(occurrences, ({ tag }) => normalizeText(tag));
  const symptoms = [...groups.values()].map((group) => ({
    tag: group.at(-1).tag,
    dayCount: new Set(group.map(({ date }) => date)).size,
    maxSeverity: Math.max(...group.map(({ severity }) => severity ?? 0)) || null,
    lastDate: group.at(-1).date,
  }));
  return sortBy(symptoms, ({ dayCount }) => -dayCount);
}
