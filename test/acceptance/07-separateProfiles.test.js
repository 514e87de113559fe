import { screen } from '@testing-library/react-native';

import {
  buildDoseEvent,
  buildMedicine,
  buildProfile,
  buildSymptomEntry,
  buildVitalReading,
} from '../builders';
import { openTab, pressButton, renderApp, selectOption } from '../renderApp';

async function switchToDad() {
  await pressButton('Sam, switch profile');
  await selectOption(/^Dad/);
}

beforeEach(() =>
  renderApp({
    profiles: [buildProfile(), buildProfile({ id: 'dad', name: 'Dad' })],
    medicines: [
      buildMedicine(),
      buildMedicine({ id: 'warfarin', name: 'Warfarin', profileId: 'dad' }),
    ],
    doseEvents: [
      buildDoseEvent({ status: 'taken' }),
      buildDoseEvent({ medicineId: 'warfarin', profileId: 'dad', status: 'skipped' }),
    ],
    vitalReadings: [
      buildVitalReading(),
      buildVitalReading({ id: 'dad-reading', profileId: 'dad', value1: 151, value2: 93 }),
    ],
    symptomEntries: [
      buildSymptomEntry({ text: 'Slept well' }),
      buildSymptomEntry({ id: 'dad-entry', profileId: 'dad', text: 'Sore knee' }),
    ],
  }),
);

it.each([
  ['Today', /Metformin/, /Warfarin/],
  ['Cabinet', /Metformin/, /Warfarin/],
  ['Health', /120\/80/, /151\/93/],
  ['Stats', /Metformin/, /Warfarin/],
])('%s shows only the records of the selected profile', async (tabName, samText, dadText) => {
  const getVisibility = () => ({
    sam: screen.queryAllByText(samText).length > 0,
    dad: screen.queryAllByText(dadText).length > 0,
  });
  await openTab(tabName);
  expect(getVisibility()).toEqual({ sam: true, dad: false });

  await switchToDad();

  expect(getVisibility()).toEqual({ sam: false, dad: true });
});

it('the diary shows only the entries of the selected profile', async () => {
  await switchToDad();

  await openTab('Health');
  await selectOption('Symptoms');

  expect(screen.getByText('Sore knee')).toBeVisible();
  expect(screen.queryByText('Slept well')).toBeNull();
});
