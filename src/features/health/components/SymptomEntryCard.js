import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, IconSquare, Row, Text, Touchable } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { MOOD_LABELS } from '../../../domain/mood';
import { MAX_SEVERITY } from '../../../domain/schemas/symptomEntrySchema';
import { MOOD_ICONS } from '../healthIcons';
import { formatDiaryDate } from '../healthText';

export const SymptomEntryCard = memo(function SymptomEntryCard({ entry }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const dateText = formatDiaryDate(entry.date, useFormatter(), useToday());

  return (
    <Touchable onPress={() => navigation.navigate('SymptomForm', { entry })} style={styles.entry}>
      <Card>
        <Row gap="md">
          <IconSquare {...MOOD_ICONS[entry.mood]} isOutlined />
          <Row gap={null} isFlexible isSpread isWrapping style={styles.header}>
            <Column style={styles.title}>
              <Text variant="bodyStrong">{dateText}</Text>
              <Text variant="caption" color="textMuted">
                {MOOD_LABELS[entry.mood]}
              </Text>
            </Column>
            {entry.severity !== null && (
              <Text variant="caption" color="textMuted">
                Severity <Text variant="captionStrong">{entry.severity}</Text>/{MAX_SEVERITY}
              </Text>
            )}
          </Row>
        </Row>
        {entry.tags.length > 0 && (
          <Row isWrapping>
            {entry.tags.map((tag, index) => (
              <Badge key={index} label={tag} />
            ))}
          </Row>
        )}
        {entry.text !== null && <Text>{entry.text}</Text>}
      </Card>
    </Touchable>
  );
});

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    entry: { marginBottom: spacing.md },
    header: { columnGap: spacing.sm },
    title: { flexShrink: 1 },
  });
