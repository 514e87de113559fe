import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { MedicineRow } from '../../../components/MedicineRow';
import { ProgressBar, Row, RowGroup, Section, Text } from '../../../components/ui';
import { calculateAdherence } from '../../../domain/adherence';
import { describeTakenDoses, formatAdherence } from '../../../domain/statistics';
import { joinDetails } from '../../../domain/text';

function BreakdownRow({ medicine, counts }) {
  const navigation = useNavigation();
  const adherence = calculateAdherence(counts);
  const details = joinDetails([describeTakenDoses(counts), medicine.archived && 'Archived']);

  return (
    <MedicineRow
      medicine={medicine}
      onPress={() => navigation.navigate('MedicineDetail', { medicineId: medicine.id })}
    >
      <Text variant="caption" color="textMuted">
        {details}
      </Text>
      <Row>
        <ProgressBar progress={(adherence ?? 0) / 100} style={styles.bar} />
        <Text variant="bodyStrong" align="right" style={styles.percentage}>
          {formatAdherence(adherence)}
        </Text>
      </Row>
    </MedicineRow>
  );
}

export function MedicineBreakdown({ breakdown }) {
  return (
    <Section title="By medicine">
      <RowGroup>
        {breakdown.map(({ medicine, counts }) => (
          <BreakdownRow key={medicine.id} medicine={medicine} counts={counts} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
  // Fits "100%", so that every bar has the same length.
  percentage: { minWidth: 46 },
});
