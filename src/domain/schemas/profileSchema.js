import { z } from 'zod/v3';

import {
  colorSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  makeOptional,
} from './fields';

const BIRTH_YEAR_MESSAGE = 'Enter the year in full, like 1958';

/** The fields of a profile that a user enters. */
export const profileFieldsSchema = z.object({
  name: createRequiredTextSchema(40, 'Enter a name'),
  birthYear: makeOptional(
    z.number().int(BIRTH_YEAR_MESSAGE).min(1900, BIRTH_YEAR_MESSAGE).max(2999, BIRTH_YEAR_MESSAGE),
  ),
  color: colorSchema,
  allergies: createOptionalTextSchema(500),
});
