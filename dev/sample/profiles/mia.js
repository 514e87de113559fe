const LIQUID = { form: 'liquid', doseUnit: 'ml' };

/** A child with a fever: a short course and two as-needed medicines. */
export const mia = {
  name: 'Mia',
  birthYear: 2020,
  color: 'pink',
  historyDayCount: 3,
  adherence: 1,
  medicines: [
    {
      ...LIQUID,
      name: 'Amoxicillin',
      strength: '250 mg/5 ml',
      doseAmount: 5,
      usage: 'Shake well. Keep in the fridge.',
      color: 'orange',
      schedules: [{ times: ['07:00', '19:00'], startDay: -2, endDay: 4 }],
    },
    {
      ...LIQUID,
      name: 'Paracetamol',
      strength: '250 mg/5 ml',
      doseAmount: 5,
      color: 'pink',
      minIntervalMinutes: 240,
      maxDosesPer24Hours: 4,
      extraDoseHoursAgo: [5.2, 13, 21, 30],
    },
    {
      ...LIQUID,
      name: 'Ibuprofen',
      strength: '100 mg/5 ml',
      doseAmount: 7.5,
      color: 'violet',
      minIntervalMinutes: 360,
      maxDosesPer24Hours: 3,
      extraDoseHoursAgo: [2.1, 17, 26],
    },
  ],
  vitals: [
    {
      metric: 'temperature',
      unit: '°C',
      times: ['03:00', '08:00', '14:00', '20:00'],
      intervalDays: 1,
      values: [[39.3, 37.2, 0.8]],
      fractionDigits: 1,
    },
    {
      metric: 'weight',
      unit: 'kg',
      times: ['00:00'],
      intervalDays: 30,
      values: [[21.4, 21.4, 0]],
      fractionDigits: 1,
    },
  ],
  diaryProbability: 1,
  diary: [
    { mood: 1, tags: ['Fever', 'Earache'], severity: 7, text: 'Awake most of the night.' },
    { mood: 2, tags: ['Fever'], severity: 5, text: 'Drinking more today.' },
  ],
};
