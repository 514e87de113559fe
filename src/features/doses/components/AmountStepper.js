import { StyleSheet } from 'react-native';

import { IconButton, Row, Text, Touchable, useDialog } from '../../../components/ui';
import { useFormatter } from '../../../contexts/FormatterContext';
import { getAmountStep, inflectDoseUnit, roundAmount } from '../../../domain/doseUnits';
import { amountSchema, createNumberInputSchema } from '../../../domain/schemas/fields';

export function AmountStepper({ amount, doseUnit, onChange }) {
  const formatter = useFormatter();
  const { requestText } = useDialog();
  const step = getAmountStep(doseUnit);
  const amountText = formatter.formatDoseAmount(amount, doseUnit);

  async function requestAmount() {
    const result = await requestText({
      title: 'Amount taken',
      label: `Amount in ${inflectDoseUnit(doseUnit)}`,
      initialText: formatter.formatNumberInput(amount),
      schema: createNumberInputSchema(amountSchema),
      inputProps: { inputMode: 'decimal', selectTextOnFocus: true },
    });
    if (result) {
      onChange(result.value);
    }
  }

  return (
    <Row style={styles.stepper}>
      <IconButton
        variant="outlined"
        icon="minus"
        iconSize={14}
        label="Decrease amount"
        isDisabled={amount <= step}
        onPress={() => onChange(roundAmount(amount - step))}
      />
      <Touchable
        aria-label={`${amountText}, type an amount`}
        onPress={requestAmount}
        style={styles.amount}
      >
        <Text variant="bodyStrong" align="center" aria-live="polite">
          {amountText}
        </Text>
      </Touchable>
      <IconButton
        variant="outlined"
        icon="plus"
        iconSize={14}
        label="Increase amount"
        onPress={() => onChange(roundAmount(amount + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { flexShrink: 1 },
  // Wide enough that the buttons stay still while the amount changes.
  amount: { flexShrink: 1, alignSelf: 'stretch', justifyContent: 'center', minWidth: 84 },
});
