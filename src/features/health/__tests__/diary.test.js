import { screen, within } from '@testing-library/react-native';

import { buildSymptomEntry } from '../../../../test/builders';
import { renderDiary, submitFields } from '../../../../test/healthActions';
import { fillField, pressButton, pressControl, selectOption } from '../../../../test/renderApp';

const STORED_ENTRY = buildSymptomEntry({
  date: '2027-01-10',
  mood: 2,
  tags: ['Earache', 'dizzy'],
  severity: 6,
  text: 'Worse when standing.',
});

let app;

const readEntries = async () => (await app.readRecords()).symptomEntries;
const toggleTag = (tag) => pressControl('checkbox', tag);

describe('the diary', () => {
  const symptomEntries = [
    buildSymptomEntry({ date: '2026-11-30', mood: 5 }),
    buildSymptomEntry({ date: '2027-01-12', mood: 4 }),
    STORED_ENTRY,
  ];

  it('lists the entries from the newest day back', async () => {
    await renderDiary({ symptomEntries });

    const headings = within(screen.getByLabelText('Diary')).getAllByText(/Today|January|November/);

    expect(headings.map((heading) => heading.props.children)).toEqual([
      'Today',
      'Sunday 10 January',
      '30 November 2026',
    ]);
  });

  it.each(['Poor', 'Severity 6/10', 'Earache', 'Worse when standing.'])(
    'shows "%s" on the entry',
    async (expectedText) => {
      await renderDiary({ symptomEntries });

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('counts the entries of the last 30 days', async () => {
    await renderDiary({ symptomEntries });

    expect(screen.getByText('2 diary entries in 30 days')).toBeVisible();
  });

  it('offers the form when it is empty', async () => {
    await renderDiary();

    await pressButton('Write first entry');

    expect(screen.getByText('New diary entry for Sam')).toBeVisible();
  });

  it('suggests the profile’s recent tags for a new entry', async () => {
    await renderDiary({ symptomEntries });

    await pressButton('Add diary entry');

    expect(screen.getByRole('checkbox', { name: 'Earache' })).not.toBeChecked();
  });
});

describe('a new entry', () => {
  beforeEach(async () => {
    app = await renderDiary();
    await pressButton('Add diary entry');
  });

  it('stores every field', async () => {
    await selectOption('Poor');
    await toggleTag('Headache');
    await selectOption('7');

    await submitFields({ Date: '2027-01-11', 'Notes (optional)': `It's "bad"; <b>very</b> ` });

    expect(await readEntries()).toMatchObject([
      {
        profileId: 'sam',
        date: '2027-01-11',
        mood: 2,
        tags: ['Headache'],
        severity: 7,
        text: `It's "bad"; <b>very</b>`,
      },
    ]);
  });

  it('requires a mood', async () => {
    await pressButton('Save');

    expect(screen.getByText('Choose a mood')).toBeVisible();
  });

  it.each([
    ['a future date', { Date: '2027-01-13' }, 'That day hasn’t come yet'],
    ['a long tag', { 'Another symptom': 'a'.repeat(61) }, 'Use at most 60 characters'],
  ])('is refused with %s', async (_name, textByLabel, expectedMessage) => {
    await selectOption('Okay');

    await submitFields(textByLabel);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('shows an added tag as selected', async () => {
    await fillField('Another symptom', 'Cramp');

    await pressButton('Add symptom');

    expect(screen.getByRole('checkbox', { name: 'Cramp' })).toBeChecked();
  });

  it('stores tags that were typed but not added, without duplicates', async () => {
    await selectOption('Okay');
    await toggleTag('Tired');

    await submitFields({ 'Another symptom': 'tired, Cramp' });

    expect(await readEntries()).toMatchObject([{ tags: ['Tired', 'Cramp'] }]);
  });
});

describe('a stored entry', () => {
  beforeEach(async () => {
    app = await renderDiary({ symptomEntries: [STORED_ENTRY] });
    await pressButton(/^Sunday 10 January/);
  });

  it('is unchanged by opening and saving it', async () => {
    await pressButton('Save');

    expect(screen.getByText('Diary entry saved')).toBeOnTheScreen();
    expect(await readEntries()).toEqual([STORED_ENTRY]);
  });

  it('loses a deselected tag', async () => {
    await toggleTag('Earache');
    await pressButton('Save');

    expect(await readEntries()).toMatchObject([{ tags: ['dizzy'] }]);
  });

  it('loses its severity when the number is tapped again', async () => {
    await selectOption('6');
    await pressButton('Save');

    expect(await readEntries()).toMatchObject([{ severity: null }]);
  });

  it('leaves the diary when it is deleted', async () => {
    await pressButton('Delete diary entry');

    expect(screen.getByText('No diary entries yet')).toBeVisible();
  });

  it('is restored exactly by undoing its deletion', async () => {
    await pressButton('Delete diary entry');

    await pressButton('Undo');

    expect(await readEntries()).toEqual([STORED_ENTRY]);
    expect(screen.getByText('Worse when standing.')).toBeVisible();
  });
});
