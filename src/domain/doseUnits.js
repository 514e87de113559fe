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

export function inflectDoseUnit(doseUnit, amount) {
  const inflections = COUNTABLE_UNITS.find((pair) => pair.includes(doseUnit.toLowerCase()));
  if (!inflections) {
    return doseUnit;
  }
  const [singular, plural] = inflections;
  return amount === 1 ? singular : plural;
}
