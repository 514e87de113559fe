import { useEffect, useState } from 'react';
import { z } from 'zod/v3';

import { useZodForm } from '../../components/form';
import { getCurrentInstant } from '../../contexts/ClockContext';
import { useFormatter } from '../../contexts/FormatterContext';
import { parseDecimal } from '../../domain/decimal';
import { dateSchema, timeSchema } from '../../domain/schemas/fields';
import {
  refineVitalReading,
  vitalReadingFieldsSchema,
} from '../../domain/schemas/vitalReadingSchema';
import {
  getDatePart,
  getTimePart,
  joinDateTime,
  toInstant,
  toLocalDate,
  toLocalDateTime,
} from '../../domain/time';
import {
  getDisplayUnit,
  getStoredUnit,
  getUnit,
  toDisplayValue,
  toStoredValue,
  VITAL_METRICS,
} from '../../domain/vitals';
import { useSettings } from '../../store/settings.api';
import { FUTURE_DATE_MESSAGE } from './healthText';

const inputSchema = vitalReadingFieldsSchema.pick({ metric: true, note: true }).extend({
  value1: z.string(),
  value2: z.string(),
  unitName: z.string(),
  date: dateSchema,
  time: timeSchema,
});

function createBlankReading(metric) {
  const measuredAt = getCurrentInstant();
  const measuredLocalDateTime = toLocalDateTime(measuredAt);
  return { metric, value1: null, value2: null, measuredAt, measuredLocalDateTime, note: null };
}

/** A value that still shows the initial number keeps its unrounded stored value. */
function parseValues(input, context, initialReading, { formatNumber }) {
  const { metric } = input;
  const { series } = VITAL_METRICS[metric];
  const displayUnit = getUnit(metric, input.unitName);
  const fields = { metric, value1: null, value2: null, unit: getStoredUnit(metric).label };

  for (const { field } of series) {
    const { value, error } = parseDecimal(input[field]);
    const initialValue = initialReading[field];
    if (error) {
      context.addIssue({ code: 'custom', path: [field], message: error });
    } else if (initialValue !== null && value === toDisplayValue(initialValue, displayUnit)) {
      fields[field] = initialValue;
    } else {
      fields[field] = toStoredValue(value, displayUnit);
    }
  }
  if (series.every(({ field }) => fields[field] !== null)) {
    refineVitalReading(fields, context, { displayUnit, formatNumber });
  }
  return fields;
}

/** An unchanged time keeps its instant, which has seconds and may be from another time zone. */
function parseTime({ date, time }, context, initialReading) {
  const measuredLocalDateTime = joinDateTime(date, time);
  if (measuredLocalDateTime === initialReading.measuredLocalDateTime) {
    return { measuredLocalDateTime, measuredAt: initialReading.measuredAt };
  }
  const now = getCurrentInstant();
  const measuredAt = toInstant(measuredLocalDateTime);
  if (date > toLocalDate(now)) {
    context.addIssue({ code: 'custom', path: ['date'], message: FUTURE_DATE_MESSAGE });
  } else if (measuredAt > now) {
    context.addIssue({ code: 'custom', path: ['time'], message: 'That time hasn’t come yet' });
  }
  return { measuredLocalDateTime, measuredAt };
}

/** Edits `reading`, or a new reading of `metric`. The form submits the fields to store. */
export function useVitalForm({ reading, metric }) {
  const formatter = useFormatter();
  const [initialReading] = useState(() => reading ?? createBlankReading(metric));
  const unit = getDisplayUnit(initialReading.metric, useSettings());

  const schema = inputSchema.transform((input, context) => ({
    ...parseValues(input, context, initialReading, formatter),
    ...parseTime(input, context, initialReading),
    note: input.note,
  }));
  const formatValue = (value) => formatter.formatNumberInput(value && toDisplayValue(value, unit));

  const form = useZodForm(schema, {
    metric: initialReading.metric,
    value1: formatValue(initialReading.value1),
    value2: formatValue(initialReading.value2),
    unitName: unit.name,
    date: getDatePart(initialReading.measuredLocalDateTime),
    time: getTimePart(initialReading.measuredLocalDateTime),
    note: initialReading.note ?? '',
  });

  // react-hook-form revalidates only the changed field, and these rules span several fields.
  const { subscribe, trigger } = form;
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (!isSubmitted) {
      return undefined;
    }
    return subscribe({ formState: { values: true }, callback: () => trigger() });
  }, [isSubmitted, subscribe, trigger]);

  return form;
}
