import { screen } from '@testing-library/react-native';

import { buildDoseEvent, buildMedicine } from '../../../../test/builders';
import { setSystemTime } from '../../../../test/clock';
import { listDoseStatuses } from '../../../../test/doseActions';
import {
  advanceClockTo,
  openTab,
  pressButton,
  renderApp,
  returnToForeground,
  selectOption,
} from '../../../../test/renderApp';

const MORNING_DOSE = 'Metformin 500 mg, 1 tablet, Pending, dose at 08:00';

function renderWithTimes(times, options) {
  return renderApp({ medicines: [buildMedicine({ schedules: [{ times }] })], ...options });
}

describe('taking a dose', () => {
  it('plays haptic feedback', async () => {
    const app = await renderWithTimes(['08:00']);

    await pressButton(MORNING_DOSE);

    expect(app.services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  it('can be undone from the toast', async () => {
    await renderWithTimes(['08:00']);
    await pressButton(MORNING_DOSE);

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: MORNING_DOSE })).toBeVisible();
  });

  it('takes a dose that was missed today in one tap', async () => {
    setSystemTime('2027-01-12T20:30');
    await renderWithTimes(['08:00']);

    await pressButton(/Missed, dose at 08:00/);

    expect(screen.getByText('Taken 20:30')).toBeVisible();
  });

  it('stays pending and says so when the write fails', async () => {
    const app = await renderWithTimes(['08:00']);
    app.database.failAtMatch(/COMMIT/);

    await pressButton(MORNING_DOSE);

    expect(screen.getByText('Couldn’t save this dose. Nothing was changed.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: MORNING_DOSE })).toBeVisible();
  });

  it('says that an expired medicine has expired', async () => {
    await renderApp({ medicines: [buildMedicine({ expiryDate: '2027-01-11' })] });

    await pressButton(/Pending, Expired on 11 Jan, dose at 08:00/);

    expect(screen.getByText('Metformin taken at 09:00. Metformin has expired.')).toBeOnTheScreen();
  });

  it.each([
    ['Cancel', 'pending'],
    ['Log it anyway', 'taken'],
  ])('after "%s" leaves a possible duplicate %s', async (buttonName, expectedStatus) => {
    const app = await renderWithTimes(['08:00', '20:00']);
    await pressButton(MORNING_DOSE);
    await pressButton(/Pending, dose at 20:00/);
    expect(screen.getByText('Possible duplicate')).toBeVisible();

    await pressButton(buttonName);

    expect(await listDoseStatuses(app)).toContain(`2027-01-12T20:00 ${expectedStatus}`);
  });

  it.each([1, 30])(
    'runs at most 15 statements with %d medicines and every tab mounted',
    async (length) => {
      const medicines = Array.from({ length }, (_, index) =>
        buildMedicine({ id: `medicine-${index}`, schedules: [{ times: ['08:00'] }] }),
      );
      const app = await renderApp({ medicines });
      for (const tabName of ['Cabinet', 'Health', 'Stats', 'Settings', 'Today']) {
        await openTab(tabName);
      }
      const initialCount = app.database.statements.length;

      await pressButton(MORNING_DOSE);

      expect(app.database.statements.length - initialCount).toBeLessThanOrEqual(15);
    },
  );
});

describe('Take all', () => {
  it('takes the due doses of its group and no second dose of one medicine', async () => {
    setSystemTime('2027-01-12T13:05');
    const app = await renderApp({
      medicines: [
        buildMedicine({ id: 'aspirin', schedules: [{ times: ['08:00'] }] }),
        buildMedicine({ schedules: [{ times: ['08:00', '13:00'] }] }),
        buildMedicine({ id: 'ramipril', schedules: [{ times: ['08:00'] }] }),
      ],
    });

    await pressButton('Take all');

    const { doseEvents } = await app.readRecords();
    expect(
      doseEvents.filter((dose) => dose.status === 'taken').map((dose) => dose.medicineId),
    ).toEqual(['aspirin', 'ramipril']);
  });
});

describe('summary card', () => {
  it.each([
    ['1 dose due now', 'Then Metformin at 20:00', { times: ['08:00', '20:00'] }, []],
    ['Next at 20:00', 'Metformin', { times: ['20:00'] }, []],
    [
      'All done for today',
      '1 dose taken',
      { times: ['08:00'] },
      [buildDoseEvent({ status: 'taken' })],
    ],
    [
      '0 of 1 dose taken',
      '1 skipped',
      { times: ['08:00'] },
      [buildDoseEvent({ status: 'skipped' })],
    ],
    ['Nothing scheduled today', 'No doses fall on this day', { daysOfWeek: [7] }, []],
  ])('shows "%s"', async (title, detail, schedule, doseEvents) => {
    await renderApp({ medicines: [buildMedicine({ schedules: [schedule] })], doseEvents });

    expect(screen.getByText(title)).toBeVisible();
    expect(screen.getByText(detail)).toBeVisible();
  });
});

describe('From yesterday', () => {
  it('counts a dose taken after midnight for yesterday and leaves tonight’s pending', async () => {
    setSystemTime('2027-01-12T00:30');
    const app = await renderWithTimes(['22:00'], {
      doseEvents: [buildDoseEvent({ scheduledLocalDateTime: '2027-01-11T22:00' })],
    });
    expect(screen.getByText('From yesterday')).toBeVisible();

    await pressButton('Metformin 500 mg, 22:00 · 1 tablet, Pending, dose yesterday at 22:00');

    expect(await listDoseStatuses(app)).toEqual([
      '2027-01-11T22:00 taken',
      '2027-01-12T22:00 pending',
    ]);
  });
});

describe('while the app is open', () => {
  it('marks a dose missed when its 12 hours end', async () => {
    setSystemTime('2027-01-12T19:58');
    await renderWithTimes(['08:00']);

    await advanceClockTo('2027-01-12T20:00');

    expect(screen.getByText('Missed')).toBeVisible();
  });

  it('shows the next day’s doses at midnight', async () => {
    setSystemTime('2027-01-12T23:58');
    await renderWithTimes(['08:00']);

    await advanceClockTo('2027-01-13T00:00');

    expect(screen.getByText('Wednesday 13 January')).toBeVisible();
    expect(screen.getByRole('button', { name: MORNING_DOSE })).toBeVisible();
  });

  it('makes a dose due when its time comes', async () => {
    setSystemTime('2027-01-12T07:58');
    await renderWithTimes(['08:00']);

    await advanceClockTo('2027-01-12T08:00');

    expect(screen.getByText('1 dose due now')).toBeVisible();
  });
});

describe('week strip', () => {
  const doseEvents = [
    buildDoseEvent({ scheduledLocalDateTime: '2027-01-10T08:00', status: 'skipped' }),
  ];

  it('opens an earlier day', async () => {
    await renderWithTimes(['08:00'], { doseEvents });

    await selectOption('Sun 10, 0 of 1 taken · 1 skipped');

    expect(screen.getByRole('button', { name: /Skipped, dose Sunday at 08:00/ })).toBeVisible();
  });

  it('marks an earlier day’s missed doses taken at their scheduled time in one tap', async () => {
    await renderApp({
      medicines: ['aspirin', 'ramipril'].map((id) =>
        buildMedicine({
          id,
          generatedThroughDate: '2027-01-09',
          schedules: [{ times: ['08:00'] }],
        }),
      ),
    });
    await selectOption(/^Sun 10/);

    await pressButton('Mark all taken');

    expect(screen.getAllByText('Taken 08:00')).toHaveLength(2);
  });

  it('returns to today when the app is opened on the next day', async () => {
    await renderWithTimes(['08:00'], { doseEvents });
    await selectOption(/^Sun 10/);

    setSystemTime('2027-01-13T09:00');
    await returnToForeground();

    expect(screen.getByRole('radio', { name: /^Wed 13/ })).toBeChecked();
  });
});
