import { screen } from '@testing-library/react-native';

import { layOutChart, renderVitals, submitFields } from '../healthActions';
import { pressButton } from '../renderApp';

describe('acceptance check 6: blood pressure validation', () => {
  let app;

  beforeEach(async () => {
    app = await renderVitals();
    await pressButton('Add reading');
    await submitFields({ Systolic: '80', Diastolic: '120' });
  });

  it('blocks 80/120', async () => {
    expect(screen.getByText('Systolic must be higher than diastolic')).toBeVisible();
    expect((await app.readRecords()).vitalReadings).toEqual([]);
  });

  it('saves 120/80', async () => {
    await submitFields({ Systolic: '120', Diastolic: '80' });

    expect((await app.readRecords()).vitalReadings).toMatchObject([
      { profileId: 'sam', metric: 'bp', value1: 120, value2: 80, unit: 'mmHg' },
    ]);
  });

  it('charts the saved reading as two lines', async () => {
    await submitFields({ Systolic: '120', Diastolic: '80' });
    layOutChart();

    expect(screen.getAllByTestId('chart-line')).toHaveLength(2);
    expect(screen.getByText('Systolic')).toBeVisible();
    expect(screen.getByText('Diastolic')).toBeVisible();
  });
});
