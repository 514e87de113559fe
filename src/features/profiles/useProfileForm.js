import { useZodForm } from '../../components/form';
import { useToday } from '../../contexts/ClockContext';
import { createNumberInputSchema } from '../../domain/schemas/fields';
import { profileFieldsSchema } from '../../domain/schemas/profileSchema';
import { findLeastUsedColor } from '../../styles/theme';
import { useHousehold } from './profiles.api';

/** `profile` is undefined for a new profile. */
export function useProfileForm(profile) {
  const { profiles } = useHousehold();
  const currentYear = Number(useToday().slice(0, 4));

  const schema = profileFieldsSchema.extend({
    birthYear: createNumberInputSchema(profileFieldsSchema.shape.birthYear).refine(
      (birthYear) => birthYear === null || birthYear <= currentYear,
      'That year hasn’t come yet',
    ),
  });

  return useZodForm(schema, {
    name: profile?.name ?? '',
    birthYear: String(profile?.birthYear ?? ''),
    color: profile?.color ?? findLeastUsedColor(profiles),
    allergies: profile?.allergies ?? '',
  });
}
