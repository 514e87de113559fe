import { screen } from '@testing-library/react-native';

import { buildMedicine, buildProfile } from '../../../../test/builders';
import { createTestApp } from '../../../../test/createTestApp';
import { mountApp, pressButton, renderApp, returnToForeground } from '../../../../test/renderApp';

describe('a database that fails to open', () => {
  async function renderFailingApp() {
    const app = await createTestApp();
    app.services.openDatabase.mockRejectedValue(new Error('disk I/O error'));
    await mountApp(app);
    return app;
  }

  it('shows a screen that says so instead of the splash screen', async () => {
    const app = await renderFailingApp();

    expect(screen.getByText('Couldn’t open your records')).toBeVisible();
    expect(app.services.device.hideSplashScreen).toHaveBeenCalled();
  });

  it('opens with its records on a retry', async () => {
    const app = await renderFailingApp();
    app.services.openDatabase.mockResolvedValue(app.database);

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Sam, switch profile' })).toBeVisible();
  });
});

it('asks for an update, and changes nothing, when the schema version is later', async () => {
  const app = await createTestApp();
  await app.database.execAsync('PRAGMA user_version = 99');

  await mountApp(app);

  expect(screen.getByText('Update Yarrow to continue')).toBeVisible();
  expect((await app.readRecords()).profiles).toEqual([buildProfile()]);
});

it('recovers from a render failure on a retry', async () => {
  const app = await createTestApp({
    medicines: [buildMedicine()],
    medicinePhotos: [
      {
        id: 'photo',
        medicineId: 'metformin',
        fileUri: 'photos/photo.jpg',
        width: 1,
        height: 1,
        sortOrder: 0,
      },
    ],
  });
  // React logs each error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const resolveUriSpy = jest
    .spyOn(app.services.photoStorage, 'resolveUri')
    .mockImplementation(() => {
      throw new Error('Render failure');
    });
  await mountApp(app);
  expect(screen.getByText('Something went wrong')).toBeVisible();
  resolveUriSpy.mockRestore();
  consoleSpy.mockRestore();

  await pressButton('Try again');

  expect(screen.getByText('1 dose due now')).toBeVisible();
});

it('deletes a photo file that has no row at launch', async () => {
  const app = await createTestApp();
  const { imagePicker, photoStorage } = app.services;
  const [{ temporaryUri }] = await imagePicker.pickPhotos();
  await photoStorage.savePhoto(temporaryUri, 'orphan');

  await mountApp(app);

  expect(await photoStorage.listFileUris()).toEqual([]);
});

describe('after a time zone change', () => {
  it('reloads on return to the foreground', async () => {
    const { device } = (await renderApp()).services;
    device.hasTimeZoneChanged.mockReturnValue(true);

    await returnToForeground();

    expect(device.reloadApp).toHaveBeenCalledTimes(1);
  });

  it('reloads when the UI mounts in a runtime that started earlier', async () => {
    const app = await createTestApp();
    app.services.device.hasTimeZoneChanged.mockReturnValue(true);

    await mountApp(app);

    expect(app.services.device.reloadApp).toHaveBeenCalledTimes(1);
  });
});
