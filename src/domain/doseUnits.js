// [singular, plural]. A unit that is not listed, such as "ml", is shown as entered.
const COUNTABLE_UNITS = [
  ['ampoule', 'ampoules'],
  ['application', 'applications'],
  ['caplet', 'caplets'],
  ['capsule', 'capsules'],
  ['dose', 'doses'],
  ['drop', 'drops'],
  ['gummy', 'gummies'],
  ['inhalation', 'inhalations'],
  ['injection', 'injections'],
  ['lozenge', 'lozenges'],
  ['patch', 'patches'],
  ['pen', 'pens'],
  ['pill', 'pills'],
  ['puff', 'puffs'],
  ['pump', 'pumps'],
  ['sachet', 'sachets'],
  ['scoop', 'scoops'],
  ['spoon', 'spoons'],
  ['spray', 'sprays'],
  ['suppository', 'suppositories'],
  ['tablespoon', 'tablespoons'],
  ['tablet', 'tablets'],
  ['teaspoon', 'teaspoons'],
  ['unit', 'units'],
  ['vial', 'vials'],
];

export const DEFAULT_DOSE_UNITS = {
  tablet: 'tablet',
  capsule: 'capsule',
  liquid: 'ml',
  injection: 'injection',
  inhaler: 'puff',
  drops: 'drop',
  cream: 'application',
  other: 'dose',
};

function findInflections(doseUnit) {
  return COUNTABLE_UNITS.find((pair) => pair.includes(doseUnit.toLowerCase()));
}

/** Tablets and measured units change by halves; other countable units cannot be split. */
export function getAmountStep(doseUnit) {
  const inflections = findInflections(doseUnit);
  return !inflections || inflections.includes('tablet') ? 0.5 : 1;
}

/** Removes the floating-point error of adding or subtracting amounts, as in 0.1 + 0.2. */
export function roundAmount(amount) {
  return Number(amount.toFixed(6));
}

/** Returns the plural when `amount` is omitted. */
export function inflectDoseUnit(doseUnit, amount) {
  const inflections = findInflections(doseUnit);
  if (!inflections) {
    return doseUnit;
  }
  const [singular, plural] = inflections;
  return amount === 1 ? singular : plural;
}
