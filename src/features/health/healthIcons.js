export const METRIC_ICONS = {
  bp: 'tachometer-alt',
  weight: 'weight',
  heartRate: 'heartbeat',
  glucose: 'tint',
  temperature: 'thermometer-half',
  spo2: 'lungs',
};

export const MOOD_ICONS = {
  1: { icon: 'tired', tone: 'danger' },
  2: { icon: 'frown', tone: 'orange' },
  3: { icon: 'meh', tone: 'warning' },
  4: { icon: 'smile', tone: 'green' },
  5: { icon: 'laugh-beam', tone: 'teal' },
};
