import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMedicine } from '../builders';
import { renderApp, runAndSettle } from '../renderApp';

const TAP_COUNT = 50;

function renderWithMedicines(medicineCount, times) {
  const medicines = Array.from({ length: medicineCount }, (_, index) =>
    buildMedicine({ id: `medicine-${index}`, name: `Medicine ${index}`, schedules: [{ times }] }),
  );
  return renderApp({ medicines });
}

// A tap on a taken row opens its sheet, which hides the rows from accessibility.
function listRows(status) {
  return screen.queryAllByLabelText(new RegExp(`, ${status}.*, dose at`), {
    includeHiddenElements: true,
  });
}

async function runMicrotasks(count) {
  for (let index = 0; index < count; index += 1) {
    await Promise.resolve();
  }
}

/** Taps the pending rows in turn, and starts again at the first until TAP_COUNT is reached. */
async function tapRows(waitAfterTap) {
  const rows = listRows('Pending');
  for (let tapIndex = 0; tapIndex < TAP_COUNT; tapIndex += 1) {
    fireEvent.press(rows[tapIndex % rows.length]);
    await waitAfterTap();
  }
}

async function listTakenMedicineIds(app) {
  const { doseEvents } = await app.readRecords();
  return doseEvents.filter((dose) => dose.status === 'taken').map((dose) => dose.medicineId);
}

describe.each([
  ['while earlier writes are running', () => runAndSettle(() => tapRows(() => runMicrotasks(10)))],
  ['40 ms apart', () => tapRows(() => act(() => jest.advanceTimersByTimeAsync(40)))],
])('50 taps %s', (_description, tapRapidly) => {
  it('record each of 10 doses once', async () => {
    const app = await renderWithMedicines(10, ['08:00']);
    const { medicines } = await app.readRecords();

    await tapRapidly();

    expect(await listTakenMedicineIds(app)).toEqual(medicines.map(({ id }) => id));
    expect(app.services.haptics.playSuccess).toHaveBeenCalledTimes(10);
    expect(listRows('Taken')).toHaveLength(10);
  });

  it('record no second dose of a medicine without asking', async () => {
    const app = await renderWithMedicines(3, ['08:00', '20:00']);

    await tapRapidly();

    expect(await listTakenMedicineIds(app)).toEqual(['medicine-0', 'medicine-1', 'medicine-2']);
    expect(screen.getByText('Possible duplicate')).toBeOnTheScreen();
  });
});
