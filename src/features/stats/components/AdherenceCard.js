import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card, Column, ProgressRing, Row, Text } from '../../../components/ui';
import { calculateAdherence } from '../../../domain/adherence';
import {
  describeTakenDoses,
  describeUntakenDoses,
  formatAdherence,
} from '../../../domain/statistics';
import { preventNumberBreaks } from '../../../domain/text';

// Below this width, at the default font size, the text moves under the ring.
const MIN_TEXT_WIDTH = 130;

export function AdherenceCard({ counts }) {
  const { fontScale } = useWindowDimensions();
  const adherence = calculateAdherence(counts);
  return (
    <Card accessible role="summary" variant="summary">
      <Row gap="lg" isWrapping>
        <ProgressRing progress={(adherence ?? 0) / 100} size={88} strokeWidth={9}>
          <Text variant="title" color="onSummary" isCompact>
            {formatAdherence(adherence)}
          </Text>
        </ProgressRing>
        <Column style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="title" color="onSummary">
            Adherence
          </Text>
          <Text variant="caption" color="onSummary">
            {describeTakenDoses(counts)}
          </Text>
          {adherence !== null && (
            <Text variant="caption" color="onSummary">
              {preventNumberBreaks(describeUntakenDoses(counts))}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
