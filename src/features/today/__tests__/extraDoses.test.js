import { screen } from '@testing-library/react-native';

import { buildAsNeededMedicine, buildExtraDose, buildMedicine } from '../../../../test/builders';
import { setSystemTime } from '../../../../test/clock';
import { listDoseStatuses } from '../../../../test/doseActions';
import { fillField, pressButton, renderApp } from '../../../../test/renderApp';

const AS_NEEDED_ROW = /^Last taken/;

describe('an as-needed medicine at 03:00, last taken at 23:30', () => {
  function renderWithLimits(limits) {
    setSystemTime('2027-01-12T03:00');
    return renderApp({
      medicines: [buildAsNeededMedicine(limits)],
      doseEvents: [
        buildExtraDose('2027-01-11T02:00'),
        buildExtraDose('2027-01-11T15:00'),
        buildExtraDose('2027-01-11T23:30'),
      ],
    });
  }

  it.each([
    'Last taken yesterday at 23:30, 3 h 30 min ago',
    '2 of 4 doses in 24 hours',
    'Your 4-hour gap ends at 03:30',
  ])('shows "%s" before logging', async (text) => {
    await renderWithLimits({ minIntervalMinutes: 240, maxDosesPer24Hours: 4 });

    expect(screen.getByText(text)).toBeVisible();
  });

  it('lists the doses of the evening before', async () => {
    await renderWithLimits();

    expect(screen.getByRole('button', { name: /Taken 23:30, dose yesterday/ })).toBeVisible();
  });

  it('reads a late-evening time as yesterday’s', async () => {
    await renderWithLimits();
    await pressButton(AS_NEEDED_ROW);

    await fillField('Time taken', '19:30');
    await pressButton('Log dose');

    expect(screen.getByText('Paracetamol taken yesterday at 19:30')).toBeOnTheScreen();
  });

  it('logs the next dose in 2 taps', async () => {
    await renderWithLimits();
    setSystemTime('2027-01-12T03:00:30');

    await pressButton(AS_NEEDED_ROW);
    await pressButton('Log dose');

    expect(screen.getByText('Last taken 03:00, just now')).toBeVisible();
    expect(screen.getByText('3 doses in 24 hours')).toBeVisible();
  });

  it.each([
    [{ minIntervalMinutes: 240 }, /Your 4-hour gap ends at 03:30\./],
    [{ maxDosesPer24Hours: 2 }, /This makes 3 doses in 24 hours, and your limit is 2\./],
  ])('warns about the limit %j', async (limits, expectedText) => {
    await renderWithLimits(limits);

    await pressButton(AS_NEEDED_ROW);
    await pressButton('Log dose');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('records a dose outside a limit once confirmed', async () => {
    const app = await renderWithLimits({ minIntervalMinutes: 240 });
    await pressButton(AS_NEEDED_ROW);
    await pressButton('Log dose');

    await pressButton('Log it anyway');

    expect((await app.readRecords()).doseEvents).toHaveLength(4);
  });
});

it('deletes an extra dose from its sheet', async () => {
  const app = await renderApp({
    medicines: [buildAsNeededMedicine()],
    doseEvents: [buildExtraDose('2027-01-12T07:00')],
  });

  await pressButton(/Taken.*, dose at 07:00/);
  await pressButton('Delete this dose');

  expect((await app.readRecords()).doseEvents).toEqual([]);
});

describe('Log extra dose while a scheduled dose is due', () => {
  it.each([
    ['Mark the 08:00 dose', ['2027-01-12T08:00 taken']],
    ['Log an extra dose', ['2027-01-12T08:00 pending', 'null taken']],
  ])('offers "%s"', async (buttonName, expectedStatuses) => {
    const app = await renderApp({
      medicines: [buildMedicine({ schedules: [{ times: ['08:00'] }] }), buildAsNeededMedicine()],
    });
    await pressButton('Log extra dose');
    await pressButton('Metformin 500 mg');
    await pressButton('Log dose');

    await pressButton(buttonName);

    expect(await listDoseStatuses(app)).toEqual(expectedStatuses);
  });
});
