import { fireEvent, screen } from '@testing-library/react-native';

import { buildAsNeededMedicine, buildDoseEvent, buildMedicine } from '../../../../test/builders';
import { openMedicineForm, startNewMedicine } from '../../../../test/cabinetActions';
import { listDoseStatuses } from '../../../../test/doseActions';
import {
  fillField,
  pressButton,
  pressControl,
  renderApp,
  runAndSettle,
  selectOption,
} from '../../../../test/renderApp';

async function renderNewForm() {
  const app = await renderApp();
  await startNewMedicine('Amoxicillin');
  return app;
}

describe('a new medicine', () => {
  it('stores every field', async () => {
    const app = await renderNewForm();
    await fillField('Strength', '250 mg/5 ml');
    await selectOption('Liquid');
    await fillField('Dose amount', '7,5');
    await selectOption('Orange');
    await selectOption('As needed');
    await fillField('Minimum gap in hours', '1.5');
    await fillField('Most doses in 24 hours', '4');
    await pressButton('Stock and expiry');
    await fillField('Amount left (ml)', '100');
    await fillField('Expiry date', '2027-06-30');
    await fillField('Instructions', 'Shake well');
    await fillField('Notes', 'In the fridge');

    await pressButton('Save');

    expect((await app.readRecords()).medicines).toMatchObject([
      {
        name: 'Amoxicillin',
        strength: '250 mg/5 ml',
        form: 'liquid',
        doseAmount: 7.5,
        doseUnit: 'ml',
        color: 'orange',
        minIntervalMinutes: 90,
        maxDosesPer24Hours: 4,
        stockAmount: 100,
        expiryDate: '2027-06-30',
        usage: 'Shake well',
        notes: 'In the fridge',
      },
    ]);
  });

  it('keeps a typed unit when the form changes', async () => {
    await renderNewForm();
    await fillField('Dose unit', 'mg');

    await selectOption('Capsule');

    expect(screen.getByLabelText('Dose unit')).toHaveDisplayValue('mg');
  });

  it('fills in the times for "3 times"', async () => {
    await renderNewForm();

    await selectOption('3 times');

    expect(screen.getByText('1 tablet every day at 08:00, 14:00 and 20:00')).toBeVisible();
  });

  it('leaves out today’s earlier doses when their switch is off', async () => {
    const app = await renderNewForm();
    await selectOption('Twice');

    await pressControl('switch', 'Include today’s earlier doses');
    await pressButton('Save');

    expect(await listDoseStatuses(app)).toEqual(['2027-01-12T20:00 pending']);
  });

  it('saves once on a double tap', async () => {
    const app = await renderNewForm();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await runAndSettle(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect((await app.readRecords()).medicines).toHaveLength(1);
  });

  it.each([
    ['Name', ' ', 'Enter the medicine’s name'],
    ['Name', 'x'.repeat(81), 'Use at most 80 characters'],
    ['Dose amount', '0', 'Enter an amount above 0'],
    ['Dose amount', '5 mg', 'Enter just a number, like 2 or 0.5'],
    ['Time 2', '08:00', 'Two of these times are the same'],
    ['End date', '2027-01-11', 'The end date is before the start date'],
  ])('shows an error when %s is "%s"', async (label, text, expectedMessage) => {
    await renderNewForm();
    await selectOption('Twice');

    await fillField(label, text);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('keeps a section with an invalid field expanded', async () => {
    await renderNewForm();
    await pressButton('Stock and expiry');
    await fillField('Amount left (tablets)', 'two boxes');

    await pressButton('Stock and expiry');

    expect(screen.getByText('Enter just a number, like 2 or 0.5')).toBeVisible();
  });
});

describe('editing a medicine', () => {
  it.each([
    [
      'a cycle with stock',
      buildMedicine({
        doseAmount: 3.125,
        stockAmount: 30,
        stockCountedAt: '2027-01-02T00:00:00.000Z',
        schedules: [{ cycleActiveDays: 21, cycleInactiveDays: 7, daysOfWeek: [1, 2] }],
      }),
    ],
    [
      'an as-needed medicine with limits',
      buildAsNeededMedicine({ color: '#ff8800', minIntervalMinutes: 100, maxDosesPer24Hours: 4 }),
    ],
  ])('changes nothing when %s is saved unchanged', async (_description, medicine) => {
    const app = await renderApp({ medicines: [medicine] });
    const previousRecords = await app.readRecords();
    await openMedicineForm(medicine.name);

    await pressButton('Save');

    expect(screen.getByText(`${medicine.name} saved`)).toBeOnTheScreen();
    expect(await app.readRecords()).toEqual(previousRecords);
  });

  it('says that a change starts tomorrow when it moves a taken dose', async () => {
    await renderApp({
      medicines: [buildMedicine()],
      doseEvents: [buildDoseEvent({ status: 'taken' })],
    });
    await openMedicineForm('Metformin');

    await fillField('Time 1', '09:00');

    expect(screen.getByText('This starts tomorrow. Today’s doses stay as they are.')).toBeVisible();
  });

  it('shows the saved values when the form is opened again', async () => {
    await renderApp({ medicines: [buildMedicine()] });
    await openMedicineForm('Metformin');
    await fillField('Dose amount', '2');
    await pressButton('Save');

    await pressButton('Edit');

    expect(screen.getByLabelText('Dose amount')).toHaveDisplayValue('2');
  });
});
