import {
  createFirstProfile,
  openTab,
  pressButton,
  selectOption,
  switchProfile,
} from '../support/actions';

const openStats = (page) => openTab(page, 'Stats');

async function openPeriod(page, label) {
  await openStats(page);
  await selectOption(page, label);
}

async function openDoseHistory(page) {
  await openStats(page);
  await pressButton(page, /^Dose history/);
}

export const statsScenes = [
  {
    name: 'stats-empty',
    async prepare(page) {
      await createFirstProfile(page);
      await openStats(page);
    },
  },
  { name: 'stats-7-days', sample: 'household', prepare: (page) => openPeriod(page, '7 days') },
  { name: 'stats-30-days', sample: 'household', prepare: openStats },
  { name: 'stats-90-days', sample: 'household', prepare: (page) => openPeriod(page, '90 days') },
  {
    name: 'stats-selected-day',
    sample: 'household',
    async prepare(page) {
      await switchProfile(page, 'Dad');
      await openStats(page);
      await page.getByRole('img', { name: /^Daily doses chart/ }).click();
    },
  },
  { name: 'stats-crowded', sample: 'crowded', prepare: openStats },
  { name: 'stats-history', sample: 'household', prepare: openDoseHistory },
  {
    name: 'stats-history-past-month',
    sample: 'household',
    async prepare(page) {
      await openDoseHistory(page);
      await pressButton(page, 'Previous month');
      await selectOption(page, /December.*missed/);
    },
  },
  {
    name: 'stats-history-medicine',
    sample: 'household',
    async prepare(page) {
      await openPeriod(page, '90 days');
      await pressButton(page, /^Doxycycline/);
      await pressButton(page, 'See all');
    },
  },
  { name: 'stats-history-crowded', sample: 'crowded', prepare: openDoseHistory },
  {
    name: 'stats-history-empty',
    async prepare(page) {
      await createFirstProfile(page);
      await openDoseHistory(page);
    },
  },
];
