import { z } from 'zod/v3';

import { useZodForm } from '../../components/form';
import { useToday } from '../../contexts/ClockContext';
import { symptomEntryFieldsSchema } from '../../domain/schemas/symptomEntrySchema';
import { deduplicateTags, parseTags } from '../../domain/symptomTags';
import { FUTURE_DATE_MESSAGE } from './healthText';

const { shape } = symptomEntryFieldsSchema;

/** Returns `{ tags }` with the tags in tagText appended, or `{ error }` with text for users. */
export function appendTypedTags({ tags, tagText }, knownTags) {
  const typedTags = parseTags(tagText, knownTags);
  if (typedTags.length === 0) {
    return { tags };
  }
  const { data, error } = shape.tags.safeParse(deduplicateTags([...tags, ...typedTags]));
  return error ? { error: error.issues[0].message } : { tags: data };
}

/** `entry` is undefined for a new entry. A tag that was typed but not added is saved too. */
export function useSymptomForm(entry, suggestedTags) {
  const today = useToday();

  const schema = symptomEntryFieldsSchema
    .extend({
      // After travelling west, a stored date can be later than today.
      date: shape.date.refine((date) => date <= today || date === entry?.date, FUTURE_DATE_MESSAGE),
      mood: z.number({ message: 'Choose a mood' }).pipe(shape.mood),
      tagText: z.string(),
    })
    .transform(({ tagText, ...fields }, context) => {
      const { tags, error } = appendTypedTags({ tags: fields.tags, tagText }, suggestedTags);
      if (error) {
        context.addIssue({ code: 'custom', path: ['tagText'], message: error });
      }
      return { ...fields, tags };
    });

  return useZodForm(schema, {
    date: entry?.date ?? today,
    mood: entry?.mood ?? null,
    tags: entry?.tags ?? [],
    tagText: '',
    severity: entry?.severity ?? null,
    text: entry?.text ?? '',
  });
}
