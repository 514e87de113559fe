import { generateRecords } from '../../../../dev/sample/generateRecords';
import { household } from '../../../../dev/sample/household';
import { setSystemTime, setTimeZone } from '../../../../test/clock';
import { createTestApp } from '../../../../test/createTestApp';
import { getTableOfKind } from '../../../db/exportRepository';
import { RECORD_KINDS } from '../../../domain/exportEnvelope';
import specificationEnvelope from './fixtures/specificationFields.json';
import version1Envelope from './fixtures/version1.json';
import {
  createEmptyDevice,
  describeDay,
  exportText,
  importText,
  previewText,
  summarizeDoses,
} from './testDevices';

const VERSION_1_TEXT = JSON.stringify(version1Envelope);
const SPECIFICATION_TEXT = JSON.stringify(specificationEnvelope);

async function restoreDevice(text) {
  const device = await createEmptyDevice();
  await importText(device, text);
  return device;
}

function reverseKeys(_key, value) {
  const isPlainObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isPlainObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('export', () => {
  it('includes every stored column that is not device-local', async () => {
    const deviceLocalTables = ['settings', 'medicinePhotos', 'dailyDoseCounts'];
    const deviceLocalColumns = ['doseEvents.snoozedUntil', 'medicines.generatedThroughDate'];
    const device = await restoreDevice(VERSION_1_TEXT);
    const storedColumns = await device.database.getAllAsync(
      `SELECT tables.name AS tableName, tables.name || '.' || columns.name AS name
       FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
       WHERE tables.type = 'table' ORDER BY 2`,
    );

    const envelope = JSON.parse(await exportText(device));

    const exportedColumns = RECORD_KINDS.flatMap((kind) =>
      Object.keys(envelope[kind][0]).map((field) => `${getTableOfKind(kind).name}.${field}`),
    );
    const omittedColumns = storedColumns
      .filter(({ tableName }) => !deviceLocalTables.includes(tableName))
      .map(({ name }) => name)
      .filter((name) => !exportedColumns.includes(name));
    expect(omittedColumns).toEqual(deviceLocalColumns);
  });

  it('of one profile holds its records and no id of any other', async () => {
    const records = generateRecords(household, { now: new Date().toISOString(), seed: 1 });
    const device = await createTestApp(records);
    await importText(device, VERSION_1_TEXT);

    const text = await exportText(device, 'dad');

    expect(JSON.parse(text)).toEqual(version1Envelope);
  });
});

describe('a version 1 export', () => {
  const indentedText = JSON.stringify(version1Envelope, null, '\t');

  it.each([
    ['unchanged', VERSION_1_TEXT],
    ['re-indented', indentedText],
    ['with CRLF line ends', indentedText.replaceAll('\n', '\r\n')],
    ['with a byte order mark', `\ufeff${VERSION_1_TEXT}`],
    ['with surrounding white space', `\n \u00a0${VERSION_1_TEXT}\r\n\t`],
    ['with reordered keys', JSON.stringify(version1Envelope, reverseKeys)],
    ['with unknown fields', VERSION_1_TEXT.replaceAll('{"', '{"addedLater":[1],"')],
  ])('restores every field when %s', async (_description, text) => {
    const device = await restoreDevice(text);

    expect(JSON.parse(await exportText(device))).toMatchObject(version1Envelope);
  });

  it.each(['お父さん', 'أبي', 'Тато', 'पिताजी', '👴🏽', `O'Neil"); DROP TABLE profiles;--`])(
    'restores the name %s',
    async (name) => {
      const text = VERSION_1_TEXT.replace('"Dad"', JSON.stringify(name));

      const device = await restoreDevice(text);

      expect(JSON.parse(await exportText(device))).toMatchObject(JSON.parse(text));
    },
  );

  it('changes nothing when it is imported twice', async () => {
    const device = await restoreDevice(VERSION_1_TEXT);
    const expectedRecords = await device.readRecords();

    await importText(device, VERSION_1_TEXT);

    expect(await device.readRecords()).toEqual(expectedRecords);
  });

  it('keeps yesterday’s dose pending when it is restored after midnight', async () => {
    setSystemTime('2027-01-13T00:30');

    const device = await restoreDevice(VERSION_1_TEXT);

    expect(await describeDay(device, '2027-01-12')).toEqual(['18:00 pending']);
  });
});

describe('an old file with only the specification’s fields', () => {
  it('adds today’s dose and invents no missed one', async () => {
    const device = await restoreDevice(SPECIFICATION_TEXT);

    expect(await summarizeDoses(device)).toEqual({ doseCount: 4, adherence: 100 });
    expect(await describeDay(device, '2027-01-12')).toEqual(['08:00 pending']);
  });

  it('keeps a colour that is outside the palette', async () => {
    const device = await restoreDevice(SPECIFICATION_TEXT);

    expect((await device.readRecords()).profiles).toMatchObject([{ color: '#3366FF' }]);
  });

  it('has nothing new when it is imported again in another time zone', async () => {
    const device = await restoreDevice(SPECIFICATION_TEXT);
    setTimeZone('Asia/Tokyo');

    const { summary } = await previewText(device, SPECIFICATION_TEXT);

    expect(summary.hasChanges).toBe(false);
  });
});
