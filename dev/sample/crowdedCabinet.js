// Layout limits: a 40-character profile name, an 80-character medicine name and 30 medicines.
import { MEDICINE_FORMS } from '../../src/domain/medicine';
import { PALETTE_NAMES } from '../../src/styles/theme';

const TIMES = ['07:00', '08:00', '12:30', '18:00', '22:00'];

const numberedMedicines = Array.from({ length: 27 }, (_, index) => ({
  name: `Sample medicine ${String(index + 1).padStart(2, '0')}`,
  strength: `${(index + 1) * 5} mg`,
  form: MEDICINE_FORMS[index % MEDICINE_FORMS.length],
  doseUnit: 'dose',
  color: PALETTE_NAMES[index % PALETTE_NAMES.length],
  schedules: [{ times: [TIMES[index % TIMES.length]] }],
}));

export const crowdedCabinet = [
  {
    name: 'Great-grandmother on the maternal branch',
    color: 'violet',
    historyDayCount: 20,
    adherence: 0.8,
    medicines: [
      {
        name: 'Beclometasone dipropionate with formoterol fumarate and glycopyrronium (inhaler)',
        strength: '87/5/9 micrograms per actuation',
        form: 'inhaler',
        doseAmount: 2,
        doseUnit: 'puff',
        usage: 'Use the spacer, wait a minute between puffs, and rinse your mouth afterwards.',
        stockAmount: 20,
        expiryDay: 9,
        schedules: [
          { times: ['07:00', '12:30', '18:00', '22:00'], daysOfWeek: [1, 2, 3, 5, 6, 7] },
        ],
      },
      {
        name: 'Nitrofurantoin',
        color: 'green',
        schedules: [{ times: ['09:00'], startDay: -12, endDay: -5 }],
      },
      {
        name: 'Amlodipine',
        color: 'blue',
        paused: true,
        schedules: [{ times: ['09:00'] }],
      },
      ...numberedMedicines,
    ],
  },
];
