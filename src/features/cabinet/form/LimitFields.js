import { TextField } from '../../../components/form';
import { Text } from '../../../components/ui';

export function LimitFields() {
  return (
    <>
      <Text variant="caption" color="textMuted">
        Copy any limits from the label or the prescription. Yarrow warns you when a dose is outside
        them.
      </Text>
      <TextField
        name="minIntervalHours"
        label="Minimum gap in hours"
        placeholder="Not set"
        inputMode="decimal"
      />
      <TextField
        name="maxDosesPer24Hours"
        label="Most doses in 24 hours"
        placeholder="Not set"
        inputMode="numeric"
      />
    </>
  );
}
