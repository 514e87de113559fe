import { fireEvent, screen } from '@testing-library/react-native';

import { buildVitalReading } from '../../../../test/builders';
import { setSystemTime, setTimeZone } from '../../../../test/clock';
import { renderVitals, submitFields } from '../../../../test/healthActions';
import { fillField, pressButton, runAndSettle, selectOption } from '../../../../test/renderApp';

let app;

const readReadings = async () => (await app.readRecords()).vitalReadings;

async function openNewReading(metricLabel, options) {
  app = await renderVitals(options);
  await pressButton('Add reading');
  await selectOption(metricLabel);
}

async function openStoredReading(reading, options) {
  app = await renderVitals({ vitalReadings: [reading], ...options });
  await pressButton(/Today, 07:50/);
}

describe('a new reading', () => {
  it.each([
    ['Weight', '151', '151 lb', { weightUnit: 'lb' }],
    ['Blood glucose', '100', '100 mg/dL', { glucoseUnit: 'mgdL' }],
    ['Temperature', '100,4', '100.4 °F', { temperatureUnit: 'fahrenheit' }],
    ['Heart rate', ' 72 ', '72 bpm', undefined],
    ['SpO2', '97', '97%', undefined],
  ])('of %s typed as "%s" is listed as %s', async (label, text, expectedText, settings) => {
    await openNewReading(label, { settings });

    await submitFields({ [label]: text });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('is stored unrounded in the metric unit', async () => {
    await openNewReading('Blood glucose');

    await selectOption('mg/dL');
    await submitFields({ 'Blood glucose': '100' });

    expect(await readReadings()).toMatchObject([{ value1: 5.555555555555555, unit: 'mmol/L' }]);
  });

  it('stores the chosen time and note', async () => {
    await openNewReading('Weight');

    await submitFields({
      Weight: '70',
      Date: '2026-07-01',
      Time: '08:15',
      'Note (optional)': ' Clothed ',
    });

    expect(await readReadings()).toMatchObject([
      {
        measuredLocalDateTime: '2026-07-01T08:15',
        measuredAt: '2026-07-01T07:15:00.000Z',
        note: 'Clothed',
      },
    ]);
  });

  it('keeps the current instant in the hour that occurs twice', async () => {
    setSystemTime('2027-10-31T01:30:00Z');
    await openNewReading('Weight');

    await submitFields({ Weight: '70' });

    expect(await readReadings()).toMatchObject([{ measuredAt: '2027-10-31T01:30:00.000Z' }]);
  });

  it('accepts "120/80" in the systolic field', async () => {
    await openNewReading('Blood pressure');

    await submitFields({ Systolic: '120 / 80' });

    expect(await readReadings()).toMatchObject([{ value1: 120, value2: 80 }]);
  });

  it('drops the diastolic value when the metric changes', async () => {
    await openNewReading('Blood pressure');
    await fillField('Diastolic', '60');

    await selectOption('Weight');
    await submitFields({ Weight: '70' });

    expect(await readReadings()).toMatchObject([{ metric: 'weight', value1: 70, value2: null }]);
  });

  it.each([
    [{ Weight: '900' }, 'Weight must be 2.3–881.8 lb'],
    [{ Weight: '' }, 'Enter a number'],
    [{ Weight: '11 st' }, 'Enter just a number, like 2 or 0.5'],
    [{ Weight: '151', Time: '09:01' }, 'That time hasn’t come yet'],
    [{ Weight: '151', Date: '2027-01-13' }, 'That day hasn’t come yet'],
  ])('is refused for %j', async (textByLabel, expectedMessage) => {
    await openNewReading('Weight', { settings: { weightUnit: 'lb' } });

    await submitFields(textByLabel);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('clears the systolic error when the diastolic value is corrected', async () => {
    await openNewReading('Blood pressure');
    await submitFields({ Systolic: '100', Diastolic: '100' });
    const error = screen.getByText('Systolic must be higher than diastolic');

    await fillField('Diastolic', '70');

    expect(error).not.toBeOnTheScreen();
  });

  it('is saved once on a double tap', async () => {
    await openNewReading('Weight');
    await fillField('Weight', '70');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAndSettle(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(await readReadings()).toHaveLength(1);
  });

  it('keeps its input after a failed save', async () => {
    await openNewReading('Weight');
    app.database.failAtMatch(/INSERT INTO vitalReadings/);

    await submitFields({ Weight: '70' });

    expect(screen.getByText('Couldn’t save this reading. Nothing was changed.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('70')).toBeVisible();
  });
});

describe('a stored reading', () => {
  it.each([
    [68.49244787, 'kg'],
    [70, 'lb'],
    [1, 'lb'],
  ])('of %s kg is unchanged by opening and saving it in %s', async (value1, weightUnit) => {
    const reading = buildVitalReading({ metric: 'weight', value1, unit: 'kg' });
    await openStoredReading(reading, { settings: { weightUnit } });

    await pressButton('Save');

    expect(screen.getByText('Reading saved')).toBeOnTheScreen();
    expect(await readReadings()).toEqual([reading]);
  });

  it('keeps its instant when it is edited in another time zone', async () => {
    const reading = buildVitalReading();
    setTimeZone('America/Los_Angeles');
    await openStoredReading(reading);

    await submitFields({ Systolic: '125' });

    expect(await readReadings()).toEqual([
      { ...reading, value1: 125, updatedAt: '2027-01-12T09:00:00.000Z' },
    ]);
  });

  it('is prefilled with the region’s decimal separator', async () => {
    const reading = buildVitalReading({ metric: 'weight', value1: 72.5, unit: 'kg' });
    await openStoredReading(reading, { locale: { languageTag: 'de-DE' } });

    expect(screen.getByDisplayValue('72,5')).toBeVisible();
  });

  it('leaves the list when it is deleted', async () => {
    await openStoredReading(buildVitalReading());

    await pressButton('Delete reading');

    expect(screen.getByText('No readings yet')).toBeVisible();
  });

  it.each([
    ['a deletion', () => pressButton('Delete reading')],
    ['an edit', () => submitFields({ Systolic: '150' })],
  ])('is restored exactly by undoing %s', async (_name, changeReading) => {
    await openStoredReading(buildVitalReading());
    await changeReading();

    await pressButton('Undo');

    expect(await readReadings()).toEqual([buildVitalReading()]);
    expect(screen.getByText('120/80 mmHg')).toBeVisible();
  });
});
