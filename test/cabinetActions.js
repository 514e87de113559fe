import { fillField, openTab, pressButton } from './renderApp';

export async function startNewMedicine(name) {
  await openTab('Cabinet');
  await pressButton('Add medicine');
  await fillField('Name', name);
}

export async function openMedicineDetail(name) {
  await openTab('Cabinet');
  // A search also finds an archived medicine.
  await fillField('Search medicines', name);
  await pressButton(new RegExp(`^${name}`));
}

export async function openMedicineForm(name) {
  await openMedicineDetail(name);
  await pressButton('Edit');
}
