import { screen } from '@testing-library/react-native';

import { buildAsNeededMedicine, buildMedicine } from '../../../../test/builders';
import { fillField, openTab, pressButton, renderApp } from '../../../../test/renderApp';

async function openCabinet(...medicines) {
  await renderApp({ medicines });
  await openTab('Cabinet');
}

describe('search', () => {
  it.each(['paracetamol', 'PARACÉTAMOL', ' cetam ', 'para 1000mg'])(
    'finds Paracétamol by "%s"',
    async (searchText) => {
      await openCabinet(
        buildMedicine(),
        buildAsNeededMedicine({ name: 'Paracétamol', strength: '1000 mg' }),
      );

      await fillField('Search medicines', searchText);

      expect(screen.getByText('Paracétamol 1000 mg')).toBeVisible();
      expect(screen.queryByText('Metformin 500 mg')).toBeNull();
    },
  );

  it('includes archived medicines', async () => {
    await openCabinet(buildMedicine({ archived: true }));

    await fillField('Search medicines', 'met');

    expect(screen.getByText('Metformin 500 mg')).toBeVisible();
  });

  it('says when nothing matches', async () => {
    await openCabinet(buildMedicine());

    await fillField('Search medicines', '%');

    expect(screen.getByText('No medicines found')).toBeVisible();
  });
});

it('keeps the archive collapsed until it is pressed', async () => {
  await openCabinet(buildMedicine({ archived: true }));
  expect(screen.queryByText('Metformin 500 mg')).toBeNull();

  await pressButton('Archived (1)');

  expect(screen.getByText('Metformin 500 mg')).toBeVisible();
});

describe('stock and expiry', () => {
  const lowStock = { stockAmount: 14, stockCountedAt: '2027-01-12T07:00:00.000Z' };

  it.each([
    ['6 days left', 'Metformin runs out in 6 days', lowStock],
    ['Expires in 20 days', 'Metformin expires in 20 days', { expiryDate: '2027-02-01' }],
    ['Expired', 'Metformin has expired', { expiryDate: '2027-01-01' }],
  ])('flags "%s" in the Cabinet and on Today', async (badgeText, alertText, fields) => {
    await openCabinet(buildMedicine(fields));
    expect(screen.getByText(badgeText)).toBeVisible();

    await openTab('Today');

    expect(screen.getByText(alertText)).toBeVisible();
  });

  it('refills from Today', async () => {
    await renderApp({ medicines: [buildMedicine(lowStock)] });

    await pressButton('Refill Metformin');
    await fillField('Amount added (tablets)', '56');
    await pressButton('Save');

    expect(screen.getByText('Metformin: 70 tablets left')).toBeOnTheScreen();
  });
});

describe('pausing all medicines', () => {
  async function pauseAllAndOpenToday() {
    await openCabinet(buildMedicine(), buildAsNeededMedicine());
    await pressButton('Pause all medicines');
    await pressButton('Pause all');
    await openTab('Today');
  }

  it('is stated on Today', async () => {
    await pauseAllAndOpenToday();

    expect(screen.getByText('2 medicines are paused')).toBeVisible();
  });

  it('can be ended for one medicine', async () => {
    await pauseAllAndOpenToday();

    await pressButton('Review and resume');
    await pressButton('Resume Metformin');
    await pressButton('Close');

    expect(screen.getByText('Paracetamol is paused')).toBeVisible();
  });

  it('can be ended for all', async () => {
    await pauseAllAndOpenToday();

    await pressButton('Review and resume');
    await pressButton('Resume all');

    expect(screen.getByText('Next at 20:00')).toBeVisible();
  });
});
