import { z } from 'zod/v3';

import { MOODS } from '../mood';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  dateSchema,
  makeOptional,
} from './fields';

export const MAX_SEVERITY = 10;
const MAX_TAG_COUNT = 30;

const symptomTagSchema = createRequiredTextSchema(60, 'Enter a symptom');

/** The fields of a diary entry that a user enters. */
export const symptomEntryFieldsSchema = z.object({
  date: dateSchema,
  mood: createIntegerSchema(MOODS[0], MOODS.at(-1)),
  tags: z.array(symptomTagSchema).max(MAX_TAG_COUNT, `Choose at most ${MAX_TAG_COUNT} symptoms`),
  severity: makeOptional(createIntegerSchema(1, MAX_SEVERITY)),
  text: createOptionalTextSchema(5000),
});
