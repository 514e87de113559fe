import Papa from 'papaparse';

import { generateRecords } from '../../../../dev/sample/generateRecords';
import { household } from '../../../../dev/sample/household';
import {
  buildDoseEvent,
  buildExtraDose,
  buildMedicine,
  buildSymptomEntry,
  buildVitalReading,
} from '../../../../test/builders';
import { createTestApp } from '../../../../test/createTestApp';
import { buildSpreadsheet } from '../spreadsheets.commands';

const NOW = '2027-01-12T09:00:00.000Z';

async function buildText(sheetName, records, profileId = 'sam') {
  const app = await createTestApp(records);
  const { text } = await buildSpreadsheet({ ...app, now: NOW }, { profileId, sheetName });
  return text;
}

async function listDataLines(sheetName, records) {
  return (await buildText(sheetName, records)).split('\r\n').slice(1);
}

it.each([
  ['doses', 'doseEvents'],
  ['readings', 'vitalReadings'],
  ['diary', 'symptomEntries'],
])('%s has one row for each of the profile’s %s', async (sheetName, tableName) => {
  const records = generateRecords(household, { now: NOW, seed: 1 });
  const profileId = records.profiles[0].id;
  const storedCount = records[tableName].filter((record) => record.profileId === profileId).length;

  const { data: rows } = Papa.parse(await buildText(sheetName, records, profileId), {
    header: true,
  });

  expect(storedCount).toBeGreaterThan(0);
  expect(rows).toHaveLength(storedCount);
});

it('writes each dose with the strength and amount that it recorded', async () => {
  const lines = await listDataLines('doses', {
    medicines: [buildMedicine({ strength: '850 mg' })],
    doseEvents: [
      buildDoseEvent({ status: 'skipped', note: 'Felt sick' }),
      buildExtraDose('2027-01-11T15:30', { medicineId: 'metformin', amount: 0.5 }),
    ],
  });

  expect(lines).toEqual([
    '2027-01-11,,Metformin,500 mg,0.5,tablet,Extra,Taken,2027-01-11 15:30,',
    '2027-01-12,08:00,Metformin,500 mg,1,tablet,Scheduled,Skipped,,Felt sick',
  ]);
});

it('writes readings in time order and in the unit from the settings', async () => {
  const lines = await listDataLines('readings', {
    settings: { weightUnit: 'lb' },
    vitalReadings: [
      buildVitalReading(),
      buildVitalReading({
        metric: 'weight',
        value1: 70,
        unit: 'kg',
        measuredLocalDateTime: '2027-01-11T07:00',
      }),
    ],
  });

  expect(lines).toEqual([
    '2027-01-11,07:00,Weight,154.3,,lb,',
    '2027-01-12,07:50,Blood pressure,120,80,mmHg,',
  ]);
});

it('writes diary entries with the cell separator of the locale', async () => {
  const lines = await listDataLines('diary', {
    locale: { languageTag: 'de-DE' },
    symptomEntries: [buildSymptomEntry({ tags: ['Übelkeit', 'Müde'], severity: 4, text: '=1+1' })],
  });

  expect(lines).toEqual([`2027-01-12;3;Okay;Übelkeit, Müde;4;"'=1+1"`]);
});
