import { setSystemTime } from '../../../../test/clock';
import { listDates } from '../../../domain/time';
import { cabinetApi } from '../../cabinet/cabinet.api';
import {
  createDevicePair,
  describeDay,
  editMedicine,
  exchangeRecords,
  exportText,
  importText,
  setMedicineState,
  summarizeDoses,
  takeDoseAt,
} from './testDevices';

async function takeDailyDoses(device, startDate, endDate, times = ['08:00', '20:00']) {
  for (const date of listDates({ startDate, endDate })) {
    for (const time of times) {
      await takeDoseAt(device, `${date}T${time}`);
    }
  }
}

describe.each([
  ['A exports first', (deviceA, deviceB) => exchangeRecords(deviceA, deviceB)],
  ['B exports first', (deviceA, deviceB) => exchangeRecords(deviceB, deviceA)],
])('exchanging exports, %s', (_order, exchange) => {
  let deviceA;
  let deviceB;

  beforeEach(async () => {
    [deviceA, deviceB] = await createDevicePair();
  });

  async function expectAfterExchange(readValue, expectedValue) {
    await exchange(deviceA, deviceB);
    expect(await readValue(deviceA)).toMatchObject(expectedValue);
    expect(await readValue(deviceB)).toMatchObject(expectedValue);
  }

  const readRecords = (device) => device.readRecords();
  const describeToday = (device) => describeDay(device, '2027-01-12');

  it('replaces 14 missed doses with the same 14 taken under other ids', async () => {
    await takeDailyDoses(deviceA, '2027-01-01', '2027-01-07');

    await expectAfterExchange(summarizeDoses, { doseCount: 14, adherence: 100 });
  });

  it('keeps only the later of two edits made on different days', async () => {
    setSystemTime('2027-01-03T07:00');
    await editMedicine(deviceB, { doseAmount: 2 });
    setSystemTime('2027-01-05T07:00');
    await editMedicine(deviceA, { times: ['09:00'] });

    await expectAfterExchange(readRecords, {
      medicines: [{ doseAmount: 1 }],
      schedules: [{ times: ['09:00'] }],
    });
  });

  it('keeps the newer stock count of the older medicine', async () => {
    await editMedicine(deviceA, { notes: 'From the clinic', stockAmount: 10 });
    setSystemTime('2027-01-12T10:00');
    const request = { medicineId: 'metformin', amount: 56 };
    await deviceB.callEndpoint(cabinetApi.endpoints.setStock, request);

    await expectAfterExchange(readRecords, {
      medicines: [{ notes: 'From the clinic', stockAmount: 56 }],
    });
  });

  it('drops the missed doses of the replaced times, but not those before the edit', async () => {
    setSystemTime('2027-01-02T07:00');
    await editMedicine(deviceA, { times: ['09:00'] });
    await takeDailyDoses(deviceA, '2027-01-02', '2027-01-07', ['09:00']);

    await expectAfterExchange(summarizeDoses, { doseCount: 8, adherence: 75 });
  });

  it('drops the replaced times when a later edit hides the date of the change', async () => {
    setSystemTime('2027-01-01T07:00');
    await editMedicine(deviceA, { times: ['09:00'] });
    await takeDailyDoses(deviceA, '2027-01-01', '2027-01-07', ['09:00']);
    await editMedicine(deviceA, { notes: 'From the clinic' });

    await expectAfterExchange(summarizeDoses, { doseCount: 7, adherence: 100 });
  });

  it.each(['paused', 'archived'])('leaves no dose after a medicine was %s', async (field) => {
    await takeDailyDoses(deviceA, '2027-01-01', '2027-01-02');
    setSystemTime('2027-01-03T07:00');
    await setMedicineState(deviceA, { [field]: true });
    setSystemTime('2027-01-12T09:00');

    await expectAfterExchange(summarizeDoses, { doseCount: 4, adherence: 100 });
  });

  it('counts no missed dose for a pause that ended before the exchange', async () => {
    await takeDailyDoses(deviceA, '2027-01-01', '2027-01-02');
    await setMedicineState(deviceA, { paused: true });
    setSystemTime('2027-01-10T07:00');
    await setMedicineState(deviceA, { paused: false });
    await takeDailyDoses(deviceA, '2027-01-10', '2027-01-11');

    await expectAfterExchange(summarizeDoses, { doseCount: 8, adherence: 100 });
  });

  it('does not ask again for a dose that was taken at its old time', async () => {
    setSystemTime('2027-01-11T22:00');
    await editMedicine(deviceA, { times: ['09:00', '21:00'] });
    await takeDoseAt(deviceB, '2027-01-12T08:00');

    await expectAfterExchange(describeToday, ['08:00 taken', '20:00 pending']);
  });

  it('asks only for the remaining dose when each phone recorded one on its own times', async () => {
    setSystemTime('2027-01-11T22:00');
    await editMedicine(deviceA, { times: ['09:00', '15:00', '21:00'] });
    await takeDoseAt(deviceB, '2027-01-12T08:00');
    await takeDoseAt(deviceA, '2027-01-12T15:00');

    await expectAfterExchange(describeToday, ['08:00 taken', '15:00 taken', '21:00 pending']);
  });
});

describe('an export that arrives days after its edit', () => {
  async function createEditedExport(device, changes) {
    setSystemTime('2027-01-09T07:00');
    await editMedicine(device, changes);
    return exportText(device);
  }

  it('keeps today’s old times when one of them is already taken', async () => {
    const [deviceA, deviceB] = await createDevicePair();
    const text = await createEditedExport(deviceA, { times: ['09:00', '21:00'] });
    await takeDoseAt(deviceB, '2027-01-12T08:00');

    await importText(deviceB, text);

    expect(await describeDay(deviceB, '2027-01-12')).toEqual(['08:00 taken', '20:00 pending']);
  });

  it('corrects the amount of yesterday’s pending dose', async () => {
    const [deviceA, deviceB] = await createDevicePair({ doseAmount: 5, doseUnit: 'mg' });
    const text = await createEditedExport(deviceA, { doseAmount: 3 });
    setSystemTime('2027-01-12T00:30');

    await importText(deviceB, text);

    expect((await deviceB.readRecords()).doseEvents.at(-3)).toMatchObject({
      scheduledLocalDateTime: '2027-01-11T20:00',
      status: 'pending',
      amount: 3,
    });
  });
});
