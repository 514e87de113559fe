import { screen } from '@testing-library/react-native';

import { buildMedicine, buildProfile } from '../../../../test/builders';
import { openTab, pressButton, renderApp, selectOption } from '../../../../test/renderApp';
import { getSettings } from '../../../db/settingsRepository';
import { settingsApi } from '../../../store/settings.api';
import { buildDailyDoses } from './testDevices';

const NOW = '2027-01-12T09:00:00.000Z';

async function openExport(options) {
  const app = await renderApp({
    profiles: [buildProfile(), buildProfile({ id: 'dad', name: 'Dad' })],
    medicines: [buildMedicine()],
    ...options,
  });
  await openTab('Settings');
  await pressButton(/^Export/);
  return app;
}

async function copyExport() {
  await pressButton('Copy to clipboard');
  await pressButton('Copy');
}

async function saveExport() {
  await pressButton('Save as a file');
  await pressButton('Save');
}

it('exports only the active profile by default', async () => {
  const { services } = await openExport();

  await copyExport();

  expect(JSON.parse(services.clipboard.getText()).profiles).toMatchObject([{ name: 'Sam' }]);
});

it('copies nothing when the health-data warning is cancelled', async () => {
  const { services } = await openExport();
  await pressButton('Copy to clipboard');
  expect(screen.getByText('This export contains health data')).toBeVisible();

  await pressButton('Cancel');

  expect(services.clipboard.getText()).toBe('');
});

it.each([
  ['Sam', null],
  ['All profiles', NOW],
])('sets lastFullExportAt for the scope %s to %s', async (scopeLabel, lastFullExportAt) => {
  const { database } = await openExport();
  await selectOption(scopeLabel);

  await copyExport();

  expect(await getSettings(database)).toMatchObject({ lastExportAt: NOW, lastFullExportAt });
});

it('counts an export of the only profile as a full one', async () => {
  const { database } = await openExport({ profiles: [buildProfile()] });

  await copyExport();

  expect(await getSettings(database)).toMatchObject({ lastFullExportAt: NOW });
});

describe('a clipboard that silently drops the write', () => {
  async function copyToFailingClipboard() {
    const app = await openExport();
    jest.spyOn(app.services.clipboard, 'writeText').mockResolvedValue();
    await copyExport();
    return app;
  }

  it('shows an error and leaves lastExportAt unchanged', async () => {
    const { database } = await copyToFailingClipboard();

    expect(screen.getByText('Couldn’t copy the export')).toBeVisible();
    expect(await getSettings(database)).toMatchObject({ lastExportAt: null });
  });

  it('offers the file instead', async () => {
    await copyToFailingClipboard();

    await pressButton('Save as a file');

    expect(screen.getByText('Export saved')).toBeOnTheScreen();
  });
});

describe('a file', () => {
  it('is named after the profile and the time', async () => {
    const { services } = await openExport({ profiles: [buildProfile({ name: '../Zoë B.' })] });

    await saveExport();

    expect(services.files.saveTextFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'yarrow-zoe-b-2027-01-12-090000.json' }),
    );
  });

  it('is recommended for more records than the clipboard holds', async () => {
    await openExport({ doseEvents: buildDailyDoses(500) });

    expect(screen.getByText('Best saved as a file')).toBeVisible();
  });

  it('leaves the database available while the picker is open', async () => {
    const { services, callEndpoint } = await openExport();
    services.files.saveTextFile.mockImplementation(async ({ text }) => {
      await callEndpoint(settingsApi.endpoints.getSettings);
      return { readText: async () => text };
    });

    await saveExport();

    expect(screen.getByText('Export saved')).toBeOnTheScreen();
  });

  it('does not count as an export when the picker is cancelled', async () => {
    const { services, database } = await openExport();
    services.files.saveTextFile.mockResolvedValue(null);

    await saveExport();

    expect(screen.queryByText('Couldn’t save the export')).toBeNull();
    expect(await getSettings(database)).toMatchObject({ lastExportAt: null });
  });

  it.each([
    ['cannot be written', () => Promise.reject(new Error('No space left on device'))],
    ['reads back incomplete', async () => ({ readText: async () => '{"format":' })],
  ])('is reported when it %s', async (_description, saveTextFile) => {
    const { services } = await openExport();
    services.files.saveTextFile.mockImplementation(saveTextFile);

    await saveExport();

    expect(screen.getByText('Couldn’t save the export')).toBeVisible();
  });
});
