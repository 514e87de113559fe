import { ScrollView, StyleSheet } from 'react-native';

import { Text } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { isAsNeeded, isMedicineActive } from '../../../domain/medicine';
import { describeRegimen, getSchedulePhrases } from '../../../domain/regimen';
import { previewRegimenChange } from '../../../domain/regimenChange';
import { getDatePart } from '../../../domain/time';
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

function ChangeWarning({ detail: { medicine, scheduledDoses }, regimen }) {
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const { isDeferred, earlyDoseDate } = previewRegimenChange(
    { ...medicine, ...regimen },
    scheduledDoses,
    today,
  );

  return (
    <>
      {isDeferred && (
        <SummaryLine variant="captionStrong" color="warning">
          This starts tomorrow. Today’s doses stay as they are.
        </SummaryLine>
      )}
      {earlyDoseDate && (
        <SummaryLine variant="captionStrong" color="danger">
          Check the gap: last taken{' '}
          {formatRelativeDate(getDatePart(medicine.lastTakenLocalDateTime), today)}, next dose{' '}
          {formatRelativeDate(earlyDoseDate, today)}.
        </SummaryLine>
      )}
    </>
  );
}

/** States the regimen above Save. `detail` is undefined for a new medicine. */
export function RegimenSummary({ detail }) {
  const { regimen, errorMessage } = useDraftRegimen();

  if (!regimen) {
    return (
      <SummaryLine color="textMuted">The dose or schedule isn’t ready. {errorMessage}.</SummaryLine>
    );
  }

  return (
    <>
      <ScrollView tabIndex={0} persistentScrollbar style={styles.lines}>
        <RegimenLines regimen={regimen} />
      </ScrollView>
      {detail && isMedicineActive(detail.medicine) && (
        <ChangeWarning detail={detail} regimen={regimen} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A long taper must leave room for the fields when the keyboard is open.
  lines: { maxHeight: 130 },
});
