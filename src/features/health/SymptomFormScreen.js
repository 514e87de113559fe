import { useState } from 'react';

import { DateTimeField, FormField, FormScreen, TextField } from '../../components/form';
import { Card, ChipGroup, Text } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { MOOD_LABELS } from '../../domain/mood';
import { MAX_SEVERITY } from '../../domain/schemas/symptomEntrySchema';
import { listSuggestedTags } from '../../domain/symptomTags';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useActiveProfile } from '../profiles/ActiveProfileContext';
import { MoodPicker } from './components/MoodPicker';
import { TagFields } from './components/TagFields';
import { useGetSuggestedTagsQuery } from './health.api';
import { useRecordActions } from './useRecordActions';
import { useSymptomForm } from './useSymptomForm';

const DEFAULT_TAGS = listSuggestedTags([]);

const SEVERITY_OPTIONS = Array.from({ length: MAX_SEVERITY }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

function SeverityField() {
  return (
    <FormField
      name="severity"
      label="Severity (optional)"
      hint={`1 is very mild and ${MAX_SEVERITY} is the worst. Tap the number again to clear it.`}
    >
      {({ value, onChange }) => (
        <ChipGroup
          label="Severity"
          options={SEVERITY_OPTIONS}
          columnCount={5}
          value={value}
          onChange={(severity) => onChange(severity === value ? null : severity)}
        />
      )}
    </FormField>
  );
}

/** Route params: the `entry` to edit, if any, and `isCheckIn` when the check-in just saved it. */
export function SymptomFormScreen({ navigation, route }) {
  const { entry, isCheckIn } = route.params ?? {};
  // A notification tap can switch the active profile while this form is open.
  const [profile] = useState(useActiveProfile());
  const today = useToday();
  const { data: suggestedTags = DEFAULT_TAGS } = useFocusedQuery(
    useGetSuggestedTagsQuery,
    profile.id,
  );
  const form = useSymptomForm(entry, suggestedTags);

  const actions = useRecordActions('symptomEntry', {
    record: entry,
    profileId: profile.id,
    onClose: navigation.goBack,
  });

  const checkInSummary = isCheckIn && (
    <Text variant="caption" align="center">
      Checked in as “{MOOD_LABELS[entry.mood]}”. Add more if you like.
    </Text>
  );

  return (
    <FormScreen
      title={entry ? `${profile.name}’s diary entry` : `New diary entry for ${profile.name}`}
      form={form}
      summary={checkInSummary}
      {...actions}
    >
      <Card>
        <DateTimeField
          name="date"
          label="Date"
          mode="date"
          icon="calendar-alt"
          maximumDate={today}
        />
        <FormField name="mood" label="Mood">
          {({ value, onChange }) => <MoodPicker label="Mood" value={value} onChange={onChange} />}
        </FormField>
      </Card>
      <Card>
        <TagFields suggestedTags={suggestedTags} />
        <SeverityField />
      </Card>
      <Card>
        <TextField
          name="text"
          label="Notes (optional)"
          placeholder="What happened, and what helped?"
          multiline
        />
      </Card>
    </FormScreen>
  );
}
