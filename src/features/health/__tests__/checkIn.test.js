import { fireEvent, screen } from '@testing-library/react-native';

import { buildSymptomEntry } from '../../../../test/builders';
import { setSystemTime } from '../../../../test/clock';
import { submitFields } from '../../../../test/healthActions';
import {
  advanceClockTo,
  pressButton,
  renderApp,
  runAndSettle,
  selectOption,
} from '../../../../test/renderApp';

let app;

const readEntries = async () => (await app.readRecords()).symptomEntries;
const getMoodOption = (name) => screen.getByRole('radio', { name });

describe('the first check-in of a day', () => {
  beforeEach(async () => {
    app = await renderApp();
  });

  it('saves the mood at once', async () => {
    await selectOption('Good');

    expect(await readEntries()).toMatchObject([{ profileId: 'sam', date: '2027-01-12', mood: 4 }]);
  });

  it('opens the saved entry for details', async () => {
    await selectOption('Good');

    await submitFields({ 'Notes (optional)': 'Slept well.' });

    expect(await readEntries()).toMatchObject([{ mood: 4, text: 'Slept well.' }]);
  });

  it('shows the mood on Today after the form is closed', async () => {
    await selectOption('Good');

    await pressButton('Close');

    expect(screen.getByText('How do you feel today?')).toBeVisible();
    expect(getMoodOption('Good')).toBeChecked();
  });

  it('stores the first of two quick taps', async () => {
    const options = ['Good', 'Great'].map(getMoodOption);

    await runAndSettle(async () => options.forEach((option) => fireEvent.press(option)));

    expect(await readEntries()).toMatchObject([{ mood: 4 }]);
  });

  it('reports a failed save and selects no mood', async () => {
    app.database.failAtMatch(/INSERT INTO symptomEntries/);

    await selectOption('Good');

    expect(screen.getByText('Couldn’t save this check-in. Nothing was changed.')).toBeOnTheScreen();
    expect(getMoodOption('Good')).not.toBeChecked();
  });
});

describe('a later check-in', () => {
  const entry = buildSymptomEntry({ mood: 2, tags: ['Cough'], severity: 4, text: 'Since Sunday.' });

  beforeEach(async () => {
    setSystemTime('2027-01-12T23:59');
    app = await renderApp({ symptomEntries: [entry] });
  });

  it('edits the same entry on the same day', async () => {
    await selectOption('Great');

    expect(await readEntries()).toEqual([
      { ...entry, mood: 5, updatedAt: '2027-01-12T23:59:00.000Z' },
    ]);
  });

  it('creates a new entry after midnight', async () => {
    await advanceClockTo('2027-01-13T00:01');

    await selectOption('Great');

    expect(await readEntries()).toMatchObject([entry, { date: '2027-01-13', mood: 5 }]);
  });
});
