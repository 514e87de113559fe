import { screen } from '@testing-library/react-native';

import {
  buildDoseEvent,
  buildMedicine,
  buildProfile,
  buildSymptomEntry,
  buildVitalReading,
} from '../../../../test/builders';
import { setSystemTime } from '../../../../test/clock';
import {
  fillField,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
} from '../../../../test/renderApp';

const TWO_PROFILES = [buildProfile(), buildProfile({ id: 'dad', name: 'Dad', color: 'blue' })];

const openProfileSheet = () => pressButton(/switch profile/);

async function openProfileForm(name) {
  await openProfileSheet();
  await pressButton(`Edit ${name}`);
}

async function deleteProfile(name, typedName = name) {
  await openProfileForm(name);
  await pressButton('Delete profile');
  await fillField(`Type “${name}” to confirm`, typedName);
  await pressButton('Delete');
}

describe('first run', () => {
  it('requires a name', async () => {
    await renderApp({ profiles: [] });

    await fillField('Name', '   ');
    await pressButton('Save');

    expect(screen.getByText('Enter a name')).toBeVisible();
  });

  it.each([
    ['58', 'Enter the year in full, like 1958'],
    ['2028', 'That year hasn’t come yet'],
  ])('rejects the birth year %s', async (birthYear, expectedMessage) => {
    await renderApp({ profiles: [] });

    await fillField('Birth year (optional)', birthYear);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('reports a failed save and keeps the input', async () => {
    const app = await renderApp({ profiles: [] });
    await fillField('Name', 'Sam');
    app.database.failAtMatch(/UPDATE settings/);

    await pressButton('Save');

    expect(screen.getByText('Couldn’t save this profile. Nothing was changed.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sam');
  });
});

describe('profile sheet', () => {
  it('keeps the selected profile active after a restart', async () => {
    const app = await renderApp({ profiles: TWO_PROFILES });
    await openProfileSheet();
    await selectOption(/^Dad/);

    await restartApp(app);

    expect(screen.getByRole('button', { name: 'Dad, switch profile' })).toBeVisible();
  });

  it('shows the due doses of a profile that is not active', async () => {
    await renderApp({ profiles: TWO_PROFILES, medicines: [buildMedicine({ profileId: 'dad' })] });

    await openProfileSheet();

    expect(screen.getByRole('radio', { name: 'Dad' })).toHaveTextContent(
      /0 of 2 taken today.*1 due/,
    );
  });

  it('shows missed doses', async () => {
    setSystemTime('2027-01-12T20:30');
    await renderApp({ medicines: [buildMedicine({ schedules: [{ times: ['08:00'] }] })] });

    await openProfileSheet();

    expect(screen.getByRole('radio', { name: 'Sam' })).toHaveTextContent(
      /0 of 1 taken today.*1 missed/,
    );
  });

  it('shows that all doses are done', async () => {
    await renderApp({
      medicines: [buildMedicine({ schedules: [{ times: ['08:00'] }] })],
      doseEvents: [buildDoseEvent({ status: 'taken' })],
    });

    await openProfileSheet();

    expect(screen.getByRole('radio', { name: 'Sam' })).toHaveTextContent(
      /1 of 1 taken today.*All done/,
    );
  });
});

describe('profile form', () => {
  it('makes a new profile active', async () => {
    await renderApp();
    await openProfileSheet();
    await pressButton('Add profile');

    await fillField('Name', 'Mia');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Mia, switch profile' })).toBeVisible();
  });

  it('stores allergies', async () => {
    const app = await renderApp();
    await openProfileForm('Sam');

    await fillField('Allergies (optional)', ' Penicillin ');
    await pressButton('Save');

    expect((await app.readRecords()).profiles).toMatchObject([{ allergies: 'Penicillin' }]);
  });

  it('leaves updatedAt unchanged after an unchanged save', async () => {
    const app = await renderApp();
    await openProfileForm('Sam');

    await pressButton('Save');

    expect((await app.readRecords()).profiles).toEqual([buildProfile()]);
  });

  it('keeps the input when discarding is declined', async () => {
    await renderApp();
    await openProfileForm('Sam');
    await fillField('Name', 'Samuel');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Samuel');
  });

  it('closes without saving when discarding is confirmed', async () => {
    await renderApp();
    await openProfileForm('Sam');
    await fillField('Name', 'Samuel');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.getByRole('button', { name: 'Sam, switch profile' })).toBeVisible();
  });
});

describe('profile deletion', () => {
  it('refuses a typed name that does not match', async () => {
    const app = await renderApp();

    await deleteProfile('Sam', 'Dad');

    expect(screen.getByText('That doesn’t match “Sam”')).toBeVisible();
    expect((await app.readRecords()).profiles).toHaveLength(1);
  });

  it('removes every record of the profile', async () => {
    const app = await renderApp({
      profiles: TWO_PROFILES,
      medicines: [buildMedicine()],
      vitalReadings: [buildVitalReading()],
      symptomEntries: [buildSymptomEntry()],
    });

    await deleteProfile('Sam', ' sam ');

    expect(await app.readRecords()).toEqual({
      profiles: [TWO_PROFILES[1]],
      medicines: [],
      medicinePhotos: [],
      schedules: [],
      doseEvents: [],
      vitalReadings: [],
      symptomEntries: [],
    });
  });

  it('activates another profile', async () => {
    await renderApp({ profiles: TWO_PROFILES });

    await deleteProfile('Sam');

    expect(screen.getByRole('button', { name: 'Dad, switch profile' })).toBeVisible();
  });

  it('leads to first run after the last profile', async () => {
    await renderApp();

    await deleteProfile('Sam');

    expect(screen.getByText('Create first profile')).toBeVisible();
  });
});
