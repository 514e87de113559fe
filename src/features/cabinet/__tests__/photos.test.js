import { screen } from '@testing-library/react-native';

import { buildMedicine } from '../../../../test/builders';
import { openMedicineForm } from '../../../../test/cabinetActions';
import { pressButton, renderApp, returnToForeground } from '../../../../test/renderApp';

async function renderFormWithPhotos(photoCount) {
  const app = await renderApp({ medicines: [buildMedicine()] });
  await openMedicineForm('Metformin');
  for (let index = 0; index < photoCount; index += 1) {
    await pressButton('Camera');
  }
  return app;
}

async function countFiles({ services: { cache, photoStorage } }) {
  return {
    stored: (await photoStorage.listFileUris()).length,
    temporary: cache.listTemporaryUris().length,
  };
}

describe('files', () => {
  it('remain only in app storage after a save', async () => {
    const app = await renderFormWithPhotos(2);

    await pressButton('Save');

    expect(await countFiles(app)).toEqual({ stored: 2, temporary: 0 });
  });

  it('are deleted when the form is discarded', async () => {
    const app = await renderFormWithPhotos(1);

    await pressButton('Close');
    await pressButton('Discard');

    expect(await countFiles(app)).toEqual({ stored: 0, temporary: 0 });
  });

  it.each([
    ['are deleted when a removal is saved', ['Save'], 0],
    ['are kept when a removal is discarded', ['Close', 'Discard'], 1],
  ])('%s', async (_description, buttonNames, storedCount) => {
    const app = await renderFormWithPhotos(1);
    await pressButton('Save');
    await pressButton('Edit');

    for (const buttonName of ['Remove photo 1', ...buttonNames]) {
      await pressButton(buttonName);
    }

    expect(await countFiles(app)).toEqual({ stored: storedCount, temporary: 0 });
  });

  it('are deleted with their medicine', async () => {
    const app = await renderFormWithPhotos(1);
    await pressButton('Save');

    await pressButton('Delete');
    await pressButton('Delete');

    expect(await countFiles(app)).toEqual({ stored: 0, temporary: 0 });
  });

  it('are stored once when a failed save is retried', async () => {
    const app = await renderFormWithPhotos(1);
    app.database.failAtMatch(/COMMIT/);
    await pressButton('Save');

    await pressButton('Save');

    expect(await countFiles(app)).toEqual({ stored: 1, temporary: 0 });
  });
});

it('leaves the medicine’s updatedAt unchanged', async () => {
  const app = await renderFormWithPhotos(1);

  await pressButton('Save');

  expect((await app.readRecords()).medicines).toMatchObject([
    { updatedAt: '2027-01-01T00:00:00.000Z' },
  ]);
});

it('offers no source at 5 photos', async () => {
  await renderFormWithPhotos(5);

  expect(screen.queryByRole('button', { name: /Camera|Library/ })).toBeNull();
});

it('opens the viewer on the pressed photo', async () => {
  await renderFormWithPhotos(3);
  await pressButton('Save');

  await pressButton('View photo 2');

  expect(screen.getByText('Photo 2 of 3')).toBeVisible();
});

it('reports a photo that cannot be read', async () => {
  const app = await renderFormWithPhotos(0);
  app.services.imagePicker.pickPhotos.mockRejectedValue(new Error('Could not load the image'));

  await pressButton('Library');

  expect(screen.getByText('Couldn’t add that photo. Try another one.')).toBeOnTheScreen();
});

describe('a denied camera', () => {
  async function denyCamera() {
    const { imagePicker } = (await renderFormWithPhotos(0)).services;
    imagePicker.pickPhotos.mockResolvedValue([]);
    imagePicker.listDeniedSources.mockResolvedValue(['camera']);
    await pressButton('Camera');
    return imagePicker;
  }

  it('is explained and hidden', async () => {
    await denyCamera();

    expect(screen.getByText('Yarrow isn’t allowed to use the camera.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  });

  it('is offered again when the permission returns', async () => {
    const imagePicker = await denyCamera();

    imagePicker.listDeniedSources.mockResolvedValue([]);
    await returnToForeground();

    expect(screen.getByRole('button', { name: 'Camera' })).toBeVisible();
  });
});
