import { groupBy } from './collections';
import { normalizeText } from './text';

const COMMON_TAGS = [
  'Headache',
  'Tired',
  'Dizzy',
  'Nausea',
  'Pain',
  'Cough',
  'Fever',
  'Short of breath',
  'Poor sleep',
  'Upset stomach',
  'Rash',
  'Anxious',
];
const MAX_RECENT_TAG_COUNT = 8;

/** Keeps the first spelling of tags that differ only in case, accents or white space. */
export function deduplicateTags(tags) {
  return [...groupBy(tags, normalizeText).values()].map(([firstSpelling]) => firstSpelling);
}

export function isSameTag(firstTag, secondTag) {
  return normalizeText(firstTag) === normalizeText(secondTag);
}

/** Lists the tags of recentEntries, which are given newest first, and then the common tags. */
export function listSuggestedTags(recentEntries) {
  const recentTags = deduplicateTags(recentEntries.flatMap((entry) => entry.tags));
  return deduplicateTags([...recentTags.slice(0, MAX_RECENT_TAG_COUNT), ...COMMON_TAGS]);
}

/** Splits comma-separated text into tags. A tag that is among knownTags takes that spelling. */
export function parseTags(text, knownTags) {
  // A comma before a digit is a decimal separator, as in "Fever 38,5".
  return text
    .split(/,(?!\d)/)
    .map((tag) => tag.trim().replace(/\s+/g, ' '))
    .filter(Boolean)
    .map((tag) => knownTags.find((knownTag) => isSameTag(knownTag, tag)) ?? tag);
}
