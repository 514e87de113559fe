import { buildSymptomEntry, buildVitalReading } from '../../../test/builders';
import { createTestApp } from '../../../test/createTestApp';
import { getPeriod } from '../../domain/time';
import { getSymptomEntryPage, listSymptomEntries } from '../symptomEntryRepository';
import { getVitalReadingPage, listVitalReadings } from '../vitalReadingRepository';

const WEEK = getPeriod('2027-01-12', 7);
const READING_FILTER = { profileId: 'sam', metric: 'bp' };

const listIds = (records) => records.map((record) => record.id);

async function explainLastStatement(database) {
  const steps = await database.getAllAsync(`EXPLAIN QUERY PLAN ${database.statements.at(-1)}`);
  return steps.map((step) => step.detail);
}

describe('listing by period', () => {
  it('includes readings from the first minute to the last', async () => {
    const times = ['2027-01-13T00:00', '2027-01-12T23:59', '2027-01-06T00:00', '2027-01-05T23:59'];
    const { database } = await createTestApp({
      vitalReadings: times.map((time) => buildVitalReading({ measuredLocalDateTime: time })),
    });

    expect(listIds(await listVitalReadings(database, 'sam', 'bp', WEEK))).toEqual([
      'bp-2027-01-06T00:00',
      'bp-2027-01-12T23:59',
    ]);
  });

  it('includes diary entries from the first day to the last', async () => {
    const dates = ['2027-01-13', '2027-01-12', '2027-01-06', '2027-01-05'];
    const { database } = await createTestApp({
      symptomEntries: dates.map((date) => buildSymptomEntry({ date })),
    });

    expect(listIds(await listSymptomEntries(database, 'sam', WEEK))).toEqual([
      'entry-2027-01-06',
      'entry-2027-01-12',
    ]);
  });
});

describe('paging', () => {
  it('returns each of 60 readings with the same time once, in two pages', async () => {
    const ids = Array.from({ length: 60 }, (_, index) => `reading-${199 - index}`);
    const { database } = await createTestApp({
      vitalReadings: ids.map((id) => buildVitalReading({ id })),
    });

    const firstPage = await getVitalReadingPage(database, READING_FILTER, null);
    const secondPage = await getVitalReadingPage(database, READING_FILTER, firstPage.nextCursor);

    expect(listIds([...firstPage.records, ...secondPage.records])).toEqual(ids);
    expect(secondPage.nextCursor).toBeNull();
  });

  it.each([
    ['readings', getVitalReadingPage, READING_FILTER],
    ['diary entries', getSymptomEntryPage, 'sam'],
  ])('seeks to the cursor in the index of %s, without sorting', async (_name, getPage, filter) => {
    const { database } = await createTestApp();

    await getPage(database, filter, ['2020-01-01', '2020-01-01', 'id']);

    expect(await explainLastStatement(database)).toEqual([
      expect.stringMatching(/^SEARCH .* USING INDEX .*<\(\?,\?,\?\)/),
    ]);
  });
});
