import { StyleSheet } from 'react-native';

import { DateTimeButton } from '../../../components/form';
import { FieldFrame, ListRow, Row, RowGroup, useDialog } from '../../../components/ui';
import { useNow, useToday } from '../../../contexts/ClockContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { noteSchema } from '../../../domain/schemas/fields';
import {
  addDays,
  DAY_MINUTES,
  getDatePart,
  getElapsedMinutes,
  getTimePart,
  joinDateTime,
  toInstant,
  toLocalDateTime,
} from '../../../domain/time';
import { FUTURE_TIME_MESSAGE } from '../doses.commands';
import { AmountStepper } from './AmountStepper';

/** Edits `fields`: `{ takenLocalDateTime, amount, note }`. A null takenLocalDateTime means now. */
export function DoseFields({ fields, doseUnit, minimumDate, onChange }) {
  const styles = useStyles(createStyles);
  const { requestText } = useDialog();
  const today = useToday();
  const now = useNow();
  const currentLocalDateTime = toLocalDateTime(now);

  const takenLocalDateTime = fields.takenLocalDateTime ?? currentLocalDateTime;
  const date = getDatePart(takenLocalDateTime);
  const time = getTimePart(takenLocalDateTime);
  const changeFields = (changes) => onChange({ ...fields, ...changes });

  // At 00:40, a time of 23:30 means yesterday.
  function changeTime(nextTime) {
    const minutesAhead = getElapsedMinutes(now, toInstant(joinDateTime(date, nextTime)));
    const nextDate = minutesAhead > DAY_MINUTES / 2 ? addDays(date, -1) : date;
    changeFields({ takenLocalDateTime: joinDateTime(nextDate, nextTime) });
  }

  async function requestNote() {
    const result = await requestText({
      title: 'Note for this dose',
      label: 'Note',
      initialText: fields.note ?? '',
      schema: noteSchema,
      inputProps: { multiline: true },
    });
    if (result) {
      changeFields({ note: result.value });
    }
  }

  const dateTimeButtons = (
    <Row isWrapping style={styles.dateTimeButtons}>
      <DateTimeButton
        mode="date"
        label="Day taken"
        value={date}
        minimumDate={minimumDate}
        maximumDate={today}
        boxStyle={styles.dateTimeBox}
        onChange={(nextDate) => changeFields({ takenLocalDateTime: joinDateTime(nextDate, time) })}
      />
      <DateTimeButton
        mode="time"
        label="Time taken"
        value={time}
        boxStyle={styles.dateTimeBox}
        onChange={changeTime}
      />
    </Row>
  );

  return (
    <FieldFrame error={takenLocalDateTime > currentLocalDateTime && FUTURE_TIME_MESSAGE}>
      <RowGroup hasIcons={false}>
        <ListRow title="Time" accessory={dateTimeButtons} />
        <ListRow
          title="Amount"
          accessory={
            <AmountStepper
              amount={fields.amount}
              doseUnit={doseUnit}
              onChange={(amount) => changeFields({ amount })}
            />
          }
        />
        <ListRow
          title={fields.note ? 'Note' : 'Add a note'}
          subtitle={fields.note}
          onPress={requestNote}
        />
      </RowGroup>
    </FieldFrame>
  );
}

const createStyles = ({ colors, size, spacing }) =>
  StyleSheet.create({
    dateTimeButtons: { flexShrink: 1 },
    dateTimeBox: {
      minHeight: size.touchTarget,
      paddingVertical: spacing.sm,
      borderColor: colors.separator,
    },
  });
