import { openTab, pressButton, selectOption, switchProfile, waitForText } from '../support/actions';

async function openExport(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Export/);
  await waitForText(page, 'In this export');
}

async function openExportWarning(page) {
  await openExport(page);
  await pressButton(page, 'Copy to clipboard');
}

async function pasteText(page, text) {
  await page.evaluate((value) => globalThis.devServices.clipboard.writeText(value), text);
  await pressButton(page, 'Paste from clipboard');
}

/** Exports Dad or all profiles, applies `editEnvelope` to the result, and pastes it into Import. */
async function pasteEditedExport(page, editEnvelope, scopeLabel = 'Dad') {
  await switchProfile(page, 'Dad');
  await openExport(page);
  await selectOption(page, scopeLabel);
  await pressButton(page, 'Copy to clipboard');
  await pressButton(page, 'Copy');
  await pressButton(page, /^Import/);

  const text = await page.evaluate(() => globalThis.devServices.clipboard.readText());
  const envelope = JSON.parse(text);
  await pasteText(page, JSON.stringify({ ...envelope, ...editEnvelope?.(envelope) }));
}

function changeRegimen({ exportedAt, medicines, schedules, vitals }) {
  const [warfarin, bisoprolol, ...otherMedicines] = medicines;
  const bisoprololSchedule = schedules.find(({ medicineId }) => medicineId === bisoprolol.id);
  return {
    medicines: [
      { ...warfarin, doseAmount: 2, updatedAt: exportedAt },
      { ...bisoprolol, archived: true, updatedAt: exportedAt },
      { ...bisoprolol, id: 'atenolol', name: 'Atenolol', strength: '25 mg', color: 'orange' },
      ...otherMedicines,
    ],
    schedules: [...schedules, { ...bisoprololSchedule, id: 'atenolol', medicineId: 'atenolol' }],
    vitals: [...vitals, ...copyRecords(vitals.slice(-12), 1)],
  };
}

/** An older Warfarin at another amount, and its last dose marked taken two hours earlier. */
function createConflicts({ medicines: [warfarin, ...otherMedicines], doseEvents }) {
  const dose = doseEvents.findLast(
    ({ medicineId, takenAt }) => medicineId === warfarin.id && takenAt,
  );
  const takenAt = new Date(Date.parse(dose.takenAt) - 2 * 3_600_000).toISOString();
  return {
    medicines: [{ ...warfarin, doseAmount: 2, updatedAt: null }, ...otherMedicines],
    doseEvents: [{ ...dose, takenAt, takenLocalDateTime: null }],
  };
}

function copyRecords(records, copyCount) {
  return Array.from({ length: copyCount }, (_, index) =>
    records.map((record) => ({ ...record, id: `${record.id}-${index}` })),
  ).flat();
}

function replaceAllIds(envelope) {
  return JSON.parse(JSON.stringify(envelope).replace(/"(id|profileId|medicineId)":"/g, '$&other-'));
}

/** Makes the SQLite worker receive no further statement after the next messageCount messages. */
function stallDatabase(page, messageCount) {
  return page.evaluate((initialCount) => {
    const { postMessage } = Worker.prototype;
    let remainingCount = initialCount;
    Worker.prototype.postMessage = function postLimitedMessage(...messageArguments) {
      remainingCount -= 1;
      if (remainingCount >= 0) {
        postMessage.apply(this, messageArguments);
      }
    };
  }, messageCount);
}

export const importExportScenes = [
  {
    name: 'export',
    sample: 'household',
    async prepare(page) {
      await switchProfile(page, 'Mia');
      await openExport(page);
    },
  },
  {
    name: 'export-too-large-for-clipboard',
    sample: 'household',
    async prepare(page) {
      await openExport(page);
      await selectOption(page, 'All profiles');
    },
  },
  { name: 'export-long-name', sample: 'crowded', prepare: openExport },
  { name: 'export-warning', sample: 'household', prepare: openExportWarning },
  {
    name: 'export-clipboard-failure',
    sample: 'household',
    async prepare(page) {
      await page.evaluate(() => {
        globalThis.devServices.clipboard.writeText = async () => {};
      });
      await openExportWarning(page);
      await pressButton(page, 'Copy');
      await waitForText(page, 'Couldn’t copy the export');
    },
  },
  { name: 'import-source', prepare: (page) => pressButton(page, 'Import my records') },
  {
    name: 'import-invalid-text',
    async prepare(page) {
      await pressButton(page, 'Import my records');
      await pasteText(page, 'hello');
    },
  },
  {
    name: 'import-invalid-record',
    sample: 'household',
    async prepare(page) {
      await pasteEditedExport(page, ({ medicines }) => ({
        medicines: [{ ...medicines[0], doseAmount: -1 }],
      }));
      await waitForText(page, 'doseAmount is -1');
    },
  },
  {
    name: 'import-preview',
    sample: 'household',
    async prepare(page) {
      await pasteEditedExport(page, changeRegimen);
      await waitForText(page, 'Ready to import');
    },
  },
  {
    name: 'import-conflicts',
    sample: 'household',
    async prepare(page) {
      await pasteEditedExport(page, createConflicts);
      await waitForText(page, 'Was Warfarin taken twice?');
    },
  },
  {
    name: 'import-duplicate-names',
    sample: 'household',
    async prepare(page) {
      await pasteEditedExport(page, replaceAllIds, 'All profiles');
      await waitForText(page, 'Ready to import');
    },
  },
  {
    name: 'import-nothing-new',
    sample: 'household',
    async prepare(page) {
      await pasteEditedExport(page);
      await waitForText(page, 'Nothing new to import');
    },
  },
  {
    name: 'import-progress',
    sample: 'household',
    async prepare(page) {
      await pasteEditedExport(page, ({ vitals }) => ({ vitals: copyRecords(vitals, 30) }));
      await waitForText(page, 'Ready to import');
      await stallDatabase(page, 80);
      await pressButton(page, 'Confirm import');
      await waitForText(page, /^[3-9]\d%$/);
    },
  },
];
