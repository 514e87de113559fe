import { normalizeText } from '../../domain/text';

/** Keeps the medicines whose name or strength contains every word of searchText. */
export function searchMedicines(medicines, searchText) {
  const words = normalizeText(searchText).split(' ');
  return medicines.filter(({ name, strength }) => {
    // Without spaces, so that "500mg" finds "500 mg".
    const searchableText = normalizeText(`${name}|${strength ?? ''}`).replaceAll(' ', '');
    return words.every((word) => searchableText.includes(word));
  });
}
