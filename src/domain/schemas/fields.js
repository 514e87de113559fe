// Field schemas shared by the forms and the importer. Their messages are text for users.
import { z } from 'zod/v3';

import { parseDecimal } from '../decimal';

/** Accepts null or an absent value, and outputs null for both. */
export function makeOptional(schema) {
  return schema.nullable().default(null);
}

function createTextSchema(maxLength) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters`);
}

export function createRequiredTextSchema(maxLength, emptyMessage) {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Outputs null for blank text. */
export function createOptionalTextSchema(maxLength) {
  return makeOptional(createTextSchema(maxLength)).transform((text) => text || null);
}

export function createIntegerSchema(min, max) {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.number().int(message).min(min, message).max(max, message);
}

/** Parses a text input's value, then applies numberSchema. Blank text is null where that is valid. */
export function createNumberInputSchema(numberSchema) {
  return z
    .string()
    .transform((text, context) => {
      if (text.trim() === '' && numberSchema.isNullable()) {
        return null;
      }
      const { value, error } = parseDecimal(text);
      if (error) {
        context.addIssue({ code: 'custom', message: error, fatal: true });
        return z.NEVER;
      }
      return value;
    })
    .pipe(numberSchema);
}

const DATE_MESSAGE = 'Choose a valid date';

export const dateSchema = z
  .string()
  .date(DATE_MESSAGE)
  .regex(/^(19|2\d)/, DATE_MESSAGE);

export const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a valid time');

export const amountSchema = z
  .number()
  .min(0.000001, 'Enter an amount above 0')
  .max(100_000_000, 'That amount is too large');

export const noteSchema = createOptionalTextSchema(2000);

// A name outside the palette is stored unchanged and shown in the default colour.
export const colorSchema = createTextSchema(40);
