import { showToast, useDialog } from '../../components/ui';
import { useFormatter } from '../../contexts/FormatterContext';
import { inflectDoseUnit } from '../../domain/doseUnits';
import { amountSchema, createNumberInputSchema } from '../../domain/schemas/fields';
import { stockAmountSchema } from '../../domain/schemas/medicineSchema';
import { getRemainingStock } from '../../domain/stock';
import { useSetStockMutation, useUndoStockMutation } from './cabinet.api';

export function useStockActions(medicine) {
  const formatter = useFormatter();
  const { requestText } = useDialog();
  const [setStock] = useSetStockMutation();
  const [undoStock] = useUndoStockMutation();

  const remainingAmount = getRemainingStock(medicine);
  const pluralUnit = inflectDoseUnit(medicine.doseUnit);
  const formatAmount = (amount) => formatter.formatDoseAmount(amount, medicine.doseUnit);

  async function requestStock({ isRefill, numberSchema, ...dialogProps }) {
    const input = await requestText({
      icon: 'prescription-bottle-alt',
      schema: createNumberInputSchema(numberSchema),
      inputProps: { inputMode: 'decimal' },
      confirmLabel: 'Save',
      ...dialogProps,
    });
    if (!input) {
      return;
    }
    const { data, error } = await setStock({
      medicineId: medicine.id,
      amount: input.value,
      isRefill,
    });
    if (!error) {
      showToast(`${medicine.name}: ${formatAmount(data.stockAmount)} left`, {
        onUndo: () => undoStock(data),
      });
    }
  }

  function recountStock() {
    return requestStock({
      isRefill: false,
      numberSchema: stockAmountSchema,
      title: `Count ${medicine.name}`,
      message: 'Enter what you have now. Each dose taken counts down from there.',
      label: `Amount left (${pluralUnit})`,
    });
  }

  function refillStock() {
    if (remainingAmount === null) {
      return recountStock();
    }
    return requestStock({
      isRefill: true,
      numberSchema: amountSchema,
      title: `Refill ${medicine.name}`,
      message: `This is added to the ${formatAmount(remainingAmount)} left.`,
      label: `Amount added (${pluralUnit})`,
    });
  }

  return { recountStock, refillStock };
}
