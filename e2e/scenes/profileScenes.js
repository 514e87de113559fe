import { fillField, openProfileSheet, pressButton, waitForText } from '../support/actions';

async function openProfileForm(page) {
  await openProfileSheet(page);
  await pressButton(page, 'Edit Sam');
}

export const profileScenes = [
  { name: 'first-run' },
  {
    name: 'first-run-errors',
    async prepare(page) {
      await fillField(page, 'Birth year (optional)', '58');
      await pressButton(page, 'Save');
    },
  },
  { name: 'profile-sheet', sample: 'household', prepare: openProfileSheet },
  { name: 'profile-sheet-long-name', sample: 'crowded', prepare: openProfileSheet },
  { name: 'profile-form', sample: 'household', prepare: openProfileForm },
  {
    name: 'profile-discard-dialog',
    sample: 'household',
    async prepare(page) {
      await openProfileForm(page);
      await fillField(page, 'Name', 'Samuel');
      await pressButton(page, 'Close');
    },
  },
  {
    name: 'profile-delete-dialog',
    sample: 'household',
    async prepare(page) {
      await openProfileForm(page);
      await pressButton(page, 'Delete profile');
      await waitForText(page, 'will be removed');
    },
  },
];
