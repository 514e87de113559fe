import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BarChart, BarChartLegend } from '../../../components/charts/BarChart';
import { Card, Column, LinkButton, Row, Text } from '../../../components/ui';
import { useFormatter } from '../../../contexts/FormatterContext';
import { getTakenFraction } from '../../../domain/adherence';
import { describeDayCounts, getDayCounts } from '../../../domain/statistics';
import { formatCount, preventNumberBreaks } from '../../../domain/text';

function describeChart(dailyCounts) {
  const completeDayCount = dailyCounts.filter((counts) => getTakenFraction(counts) === 1).length;
  const scheduledDays = formatCount(dailyCounts.length, 'scheduled day');
  return `Daily doses chart: every dose taken on ${completeDayCount} of ${scheduledDays}`;
}

export function DailyDosesCard({ statistics: { dailyCounts, period } }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const [selectedDate, setSelectedDate] = useState(null);
  const date = selectedDate ?? period.endDate;

  return (
    <Card title="Daily doses" accessory={<BarChartLegend />}>
      <BarChart
        dailyCounts={dailyCounts}
        period={period}
        label={describeChart(dailyCounts)}
        selectedDate={selectedDate}
        onSelectDate={setSelectedDate}
      />
      <Column>
        <Row style={styles.dateRow}>
          <Text variant="captionStrong" style={styles.date}>
            {date === period.endDate ? 'Today' : formatter.formatWeekdayDate(date)}
          </Text>
          <LinkButton
            label="See doses"
            onPress={() => navigation.navigate('DoseHistory', { date })}
          />
        </Row>
        <Text variant="caption" color="textMuted">
          {preventNumberBreaks(describeDayCounts(getDayCounts(dailyCounts, date)))}
        </Text>
      </Column>
    </Card>
  );
}

// The negative margins absorb the height of the link's touch target.
const styles = StyleSheet.create({
  dateRow: { marginVertical: -10, zIndex: 1 },
  date: { flex: 1, paddingVertical: 10 },
});
