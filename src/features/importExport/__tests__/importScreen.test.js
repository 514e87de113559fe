import { screen } from '@testing-library/react-native';

import { buildDoseEvent, buildMedicine, buildProfile } from '../../../../test/builders';
import { openTab, pressButton, renderApp, runAndSettle } from '../../../../test/renderApp';
import { buildDailyDoses, buildExportText } from './testDevices';

const UPDATED_AT = '2027-01-11T07:00:00.000Z';

function buildEditedExport(changes) {
  return buildExportText({ medicines: [buildMedicine({ ...changes, updatedAt: UPDATED_AT })] });
}

async function openImport(records) {
  const app = await renderApp({ medicines: [buildMedicine()], ...records });
  await openTab('Settings');
  await pressButton(/^Import/);
  return app;
}

async function pasteText(text, records) {
  const app = await openImport(records);
  await app.services.clipboard.writeText(text);
  await pressButton('Paste from clipboard');
  return app;
}

describe('preview', () => {
  it.each([
    [{ doseAmount: 2 }, 'Was 1 tablet every day at 08:00 and 20:00'],
    [{ doseAmount: 2 }, 'Now 2 tablets every day at 08:00 and 20:00'],
    [{ strength: '850 mg' }, 'Was Metformin 500 mg'],
    [{ archived: true }, 'Now archived'],
    [{ paused: true }, 'Now paused'],
    [{ schedules: [{}, { times: ['13:00'] }] }, 'Still 1 tablet every day at 08:00 and 20:00'],
    [{ paused: true }, /^2 unanswered doses will be removed/],
    [{ schedules: [{ remindersOn: false }] }, 'Reminders turned off'],
    [{ usage: 'With food', maxDosesPer24Hours: 2 }, 'Instructions and daily limit changed'],
  ])('describes the change %j with “%s”', async (changes, expectedText) => {
    await pasteText(buildEditedExport(changes));

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('counts new, updated and skipped records by kind', async () => {
    const medicines = [buildMedicine({ updatedAt: UPDATED_AT }), buildMedicine({ id: 'other' })];

    await pasteText(buildExportText({ medicines }));

    expect(screen.getByLabelText('Medicines: 1 new, 1 updated, 0 skipped')).toBeVisible();
    expect(screen.getByLabelText('Schedules: 1 new, 0 updated, 1 skipped')).toBeVisible();
  });

  it('points out a new profile that has an existing profile’s name', async () => {
    await pasteText(buildExportText({ profiles: [buildProfile({ id: 'other', name: 'SAM' })] }));

    expect(screen.getByText('This phone already has SAM')).toBeVisible();
  });

  it('warns about a dose that the two phones took at different times', async () => {
    const buildTakenDose = (time) =>
      buildDoseEvent({ status: 'taken', takenLocalDateTime: `2027-01-12T${time}` });
    const text = buildExportText({
      medicines: [buildMedicine()],
      doseEvents: [buildTakenDose('07:30')],
    });

    await pasteText(text, { doseEvents: [buildTakenDose('08:45')] });

    expect(
      screen.getByText(/taken today at 08:45 on this phone, and today at 07:30 in the export/),
    ).toBeVisible();
  });

  it.each([
    [{ doseAmount: 2 }, 1],
    [{ notes: 'Edited here' }, 0],
  ])(
    'after the later local edit %j shows %d warnings about the regimen',
    async (changes, warningCount) => {
      const text = buildExportText({ medicines: [buildMedicine()] });

      await pasteText(text, { medicines: [buildMedicine({ ...changes, updatedAt: UPDATED_AT })] });

      expect(screen.queryAllByText('Metformin is different in this export')).toHaveLength(
        warningCount,
      );
    },
  );

  it('can be discarded without a write', async () => {
    const app = await pasteText(buildEditedExport({ doseAmount: 2 }));

    await pressButton('Choose another export');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeVisible();
    expect((await app.readRecords()).medicines).toMatchObject([{ doseAmount: 1 }]);
  });

  it('offers no confirmation when nothing is new', async () => {
    await pasteText(buildExportText({ medicines: [buildMedicine()] }));

    expect(screen.getByText('Nothing new to import')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Confirm import' })).toBeNull();
  });
});

describe('confirmation', () => {
  it('returns to Settings', async () => {
    await pasteText(buildEditedExport({ doseAmount: 2 }));

    await pressButton('Confirm import');

    expect(screen.getByText('Records imported')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });

  it('can be repeated after a failed write', async () => {
    const app = await pasteText(buildEditedExport({ doseAmount: 2 }));
    app.database.failAtMatch(/INSERT INTO medicines/);
    await pressButton('Confirm import');
    expect(screen.getByText(/^Couldn’t import these records/)).toBeOnTheScreen();

    await pressButton('Confirm import');

    expect((await app.readRecords()).medicines).toMatchObject([{ doseAmount: 2 }]);
  });

  it('shows the progress of a large import', async () => {
    const doseEvents = buildDailyDoses(2000);
    const { database } = await pasteText(
      buildExportText({ medicines: [buildMedicine()], doseEvents }),
    );
    await runAndSettle(() => jest.advanceTimersByTimeAsync(100));
    const { runAsync } = database;
    const stalledWrite = new Promise(() => {});
    database.runAsync = (sql, parameters) =>
      parameters.includes(doseEvents.at(-1).id) ? stalledWrite : runAsync(sql, parameters);

    await pressButton('Confirm import');

    expect(
      screen.getByRole('progressbar', { name: 'Importing your records' }),
    ).toHaveAccessibilityValue({ now: 75 });
  });
});

describe('refusal', () => {
  it.each([
    ['an empty clipboard', '', /allow pasting if your phone asks/],
    ['a later version', '{"format":"medcabinet-export","version":2}', /newer version of Yarrow/],
    ['an invalid record', buildEditedExport({ doseAmount: -1 }), /“Metformin”.*doseAmount is -1/],
  ])('of %s gives the cause on a second line', async (_description, text, expectedCause) => {
    await pasteText(text);

    expect(screen.getByText('Clipboard does not contain a valid export')).toBeVisible();
    expect(screen.getByText(expectedCause)).toBeVisible();
  });
});

describe('a file', () => {
  async function chooseFile(overrides) {
    const file = { byteCount: 1000, readText: jest.fn(), release: jest.fn(), ...overrides };
    const { services } = await openImport();
    services.files.pickFile.mockResolvedValue(file);
    await pressButton('Choose a file');
    return file;
  }

  it('is previewed and then released', async () => {
    const file = await chooseFile({ readText: async () => buildEditedExport({ doseAmount: 2 }) });

    expect(screen.getByText('Sam’s records, exported 11 January')).toBeVisible();
    expect(file.release).toHaveBeenCalledTimes(1);
  });

  it('above 100 MB is refused without being read', async () => {
    const file = await chooseFile({ byteCount: 100_000_001 });

    expect(screen.getByText(/larger than 100 MB/)).toBeVisible();
    expect(file.readText).not.toHaveBeenCalled();
  });

  it('that cannot be read is reported', async () => {
    await chooseFile({ readText: () => Promise.reject(new Error('Permission denied')) });

    expect(screen.getByText('Couldn’t read this file')).toBeVisible();
  });

  it('that is not chosen shows no error', async () => {
    await openImport();

    await pressButton('Choose a file');

    expect(screen.getByText('Bring in your records')).toBeVisible();
  });
});
