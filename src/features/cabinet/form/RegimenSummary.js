import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { planDoseReconciliation } from '../../../domain/doseReconciliation';
import { isAsNeeded, isMedicineActive } from '../../../domain/medicine';
import { describeRegimen, getSchedulePhrases } from '../../../domain/regimen';
import { useDraftRegimen } from './useDraftRegimen';

function SummaryLine(props) {
  return <Text variant="caption" align="center" {...props} />;
}

function RegimenLines({ regimen }) {
  const formatter = useFormatter();
  const today = useToday();

  if (isAsNeeded(regimen)) {
    return <SummaryLine>{describeRegimen(regimen, formatter, today)[0]}</SummaryLine>;
  }
  return regimen.schedules.map((schedule, index) => {
    const { amount, frequency, times, dateRange } = getSchedulePhrases(
      regimen,
      schedule,
      formatter,
      today,
    );
    return (
      <SummaryLine key={index}>
        {amount} <Text variant="captionStrong">{frequency}</Text> {`${times} ${dateRange}`.trim()}
      </SummaryLine>
    );
  });
}

/** States the regimen above Save. `detail` is undefined for a new medicine. */
export function RegimenSummary({ detail }) {
  const today = useToday();
  const { regimen, errorMessage } = useDraftRegimen();

  if (!regimen) {
    return (
      <SummaryLine color="textMuted">The dose or schedule isn’t ready. {errorMessage}.</SummaryLine>
    );
  }

  const isDeferred =
    detail &&
    isMedicineActive(detail.medicine) &&
    planDoseReconciliation({ ...detail.medicine, ...regimen }, detail.scheduledDoses, today)
      .isDeferred;

  return (
    <>
      <ScrollView tabIndex={0} persistentScrollbar style={styles.lines}>
        <RegimenLines regimen={regimen} />
      </ScrollView>
      {isDeferred && (
        <SummaryLine variant="captionStrong" color="warning">
          This starts tomorrow. Today’s doses stay as they are.
        </SummaryLine>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A long taper must leave room for the fields when the keyboard is open.
  lines: { maxHeight: 90 },
});
