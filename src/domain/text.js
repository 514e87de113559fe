// Letters that Unicode normalisation does not split into a base letter and an accent.
const LETTER_REPLACEMENTS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };

/** Returns a comparison key that ignores case, accents, apostrophe style and extra white space. */
export function normalizeText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[ßæœøłđıς]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/[‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Keeps a number with the word after it ("500 mg"), and a time with the word before it. */
export function preventNumberBreaks(text) {
  return text.replace(/(\d) (?!·)| (?=\d+:\d\d)/g, '$1\u00a0');
}

/** "1 dose", "2 doses". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "a, b and c". */
export function formatList(items) {
  if (items.length <= 1) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the truthy parts with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** "2 h 25 min", rounded down to whole minutes. */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = Math.floor(totalMinutes % 60);
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
