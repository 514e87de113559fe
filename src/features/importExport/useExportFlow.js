import { useState } from 'react';

import { showToast, useDialog } from '../../components/ui';
import { useExportRecordsMutation } from './importExport.api';

const DESTINATION_TEXTS = {
  clipboard: {
    warning:
      'Other apps, your keyboard’s history and your other devices may be able to read the clipboard. Paste it only somewhere you trust.',
    confirmLabel: 'Copy',
    success: 'Export copied. Paste it somewhere safe now.',
    failure: {
      title: 'Couldn’t copy the export',
      message:
        'The clipboard didn’t keep all of it, so you don’t have a copy yet. A file has room for all your records.',
      confirmLabel: 'Save as a file',
    },
  },
  file: {
    warning:
      'The file has no password, so anyone who has it can read it. Next, choose a folder that you trust.',
    confirmLabel: 'Save',
    success: 'Export saved',
    failure: {
      title: 'Couldn’t save the export',
      message: 'You don’t have a copy yet. Check that there is free space, or use another folder.',
      confirmLabel: 'Try again',
    },
  },
};

/** Warns, exports and reports the outcome. `onExported` is called after a verified export. */
export function useExportFlow(profileId, onExported) {
  const { requestConfirmation } = useDialog();
  const [exportRecords] = useExportRecordsMutation();
  const [busyDestination, setBusyDestination] = useState(null);

  async function runExport(destination) {
    const { success, failure } = DESTINATION_TEXTS[destination];
    setBusyDestination(destination);
    const { data: outcome } = await exportRecords({ profileId, destination });
    setBusyDestination(null);

    if (outcome === 'verified') {
      showToast(success);
      onExported();
    } else if (outcome === 'failed') {
      const dialog = { icon: 'exclamation-triangle', tone: 'danger', ...failure };
      if (await requestConfirmation(dialog)) {
        await runExport('file');
      }
    }
  }

  async function startExport(destination) {
    const { warning, confirmLabel } = DESTINATION_TEXTS[destination];
    const isConfirmed = await requestConfirmation({
      icon: 'user-shield',
      title: 'This export contains health data',
      message: warning,
      confirmLabel,
    });
    if (isConfirmed) {
      await runExport(destination);
    }
  }

  return { busyDestination, startExport };
}
