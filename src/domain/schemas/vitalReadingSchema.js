import { z } from 'zod/v3';

import {
  appendUnitLabel,
  getDisplayRange,
  getStoredUnit,
  METRIC_NAMES,
  VITAL_METRICS,
} from '../vitals';
import { createRequiredTextSchema, makeOptional, noteSchema } from './fields';

/** The fields of a reading, without its times. Apply refineVitalReading after extending it. */
export const vitalReadingFieldsSchema = z.object({
  metric: z.enum(METRIC_NAMES),
  value1: z.number(),
  value2: makeOptional(z.number()),
  unit: createRequiredTextSchema(20, 'Enter a unit'),
  note: noteSchema,
});

/** "mmol/l" and "mmolL" name the same unit, as do "°C", "C" and "celsius". */
export function isUnitSpelling(text, { name, label }) {
  const normalizeSpelling = (spelling) => spelling.toLowerCase().replace(/[\s/°]/g, '');
  return [name, label].map(normalizeSpelling).includes(normalizeSpelling(text));
}

/**
 * The rules that depend on the metric, for zod's superRefine. The values of `reading` are in the
 * stored unit; a range error states its limits in displayUnit.
 */
export function refineVitalReading(reading, context, { displayUnit, formatNumber = String } = {}) {
  const addIssue = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  const { label, series } = VITAL_METRICS[reading.metric];
  const storedUnit = getStoredUnit(reading.metric);
  const messageUnit = displayUnit ?? storedUnit;

  if (!isUnitSpelling(reading.unit, storedUnit)) {
    addIssue('unit', `${label} must be in ${storedUnit.label}`);
  }
  if (series.length === 1 && reading.value2 !== null) {
    addIssue('value2', `${label} has only one value`);
  }
  // Swapped values are often out of range too, and the order is the more useful message.
  if (series.length === 2 && reading.value2 !== null && reading.value1 <= reading.value2) {
    addIssue('value1', 'Systolic must be higher than diastolic');
    return;
  }
  for (const { field, label: valueLabel, ...range } of series) {
    const value = reading[field];
    if (value === null || value < range.min || value > range.max) {
      const { min, max } = getDisplayRange(range, messageUnit);
      const limits = appendUnitLabel(`${formatNumber(min)}–${formatNumber(max)}`, messageUnit);
      addIssue(field, `${valueLabel} must be ${limits}`);
    }
  }
}
