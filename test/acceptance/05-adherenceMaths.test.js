import { screen } from '@testing-library/react-native';

import { buildDoseHistory } from '../buildDoseHistory';
import { buildMedicine } from '../builders';
import { openTab, renderApp, selectOption } from '../renderApp';

it('shows 80% for 8 taken, 1 skipped and 1 missed dose in 30 days', async () => {
  await renderApp({
    medicines: [buildMedicine()],
    doseEvents: buildDoseHistory({
      '2026-12-14': ['taken', 'taken', 'taken', 'taken', 'skipped'],
      '2027-01-10': ['taken', 'taken', 'taken', 'taken', 'missed'],
    }),
  });

  await openTab('Stats');
  await selectOption('30 days');

  expect(screen.getByRole('summary')).toHaveTextContent(
    /^80%Adherence8 of 10 doses taken1 skipped · 1 missed$/,
  );
});
