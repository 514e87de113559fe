import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { joinDetails } from '../../../domain/text';
import { formatVitalReading, getDisplayUnit } from '../../../domain/vitals';
import { useSettings } from '../../../store/settings.api';
import { formatReadingTime } from '../healthText';

/** Draws its own part of the surrounding card, because virtualised rows share no parent view. */
export const ReadingRow = memo(function ReadingRow({ reading, isFirst, isLast }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const unit = getDisplayUnit(reading.metric, useSettings());

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <View style={styles.separator} />}
      <ListRow
        title={formatVitalReading(reading, unit, formatter)}
        subtitle={joinDetails([formatReadingTime(reading, formatter, today), reading.note])}
        onPress={() => navigation.navigate('VitalForm', { reading })}
      />
    </View>
  );
});

const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    row: {
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.separator,
      backgroundColor: colors.surface,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastRow: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    separator: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.separator },
  });
