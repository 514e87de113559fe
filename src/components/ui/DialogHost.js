import { createContext, useContext, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod/v3';

import { useServices } from '../../contexts/ServicesContext';
import { normalizeText } from '../../domain/text';
import { ChoiceDialog } from './ChoiceDialog';
import { TextDialog } from './TextDialog';
import { TouchBlocker } from './TouchBlocker';

const DialogContext = createContext(null);

function createDialogRequests(showDialog) {
  return {
    /** Takes the props of ChoiceDialog. Resolves with the chosen value, or null. */
    requestChoice: (props) => showDialog(ChoiceDialog, props),

    /** Takes the props of TextDialog. Resolves with `{ value }`, or null. */
    requestText: (props) => showDialog(TextDialog, props),

    /** Resolves with a boolean. */
    async requestConfirmation({ confirmLabel, isDestructive, ...props }) {
      const choice = {
        label: confirmLabel,
        value: true,
        variant: isDestructive ? 'danger' : 'primary',
      };
      const tone = isDestructive ? 'danger' : 'warning';
      return Boolean(await showDialog(ChoiceDialog, { tone, choices: [choice], ...props }));
    },

    /** Confirms an irreversible deletion by having the user type `expectedText`. */
    async requestTypedConfirmation({ expectedText, ...props }) {
      const isExpectedText = (text) => normalizeText(text) === normalizeText(expectedText);
      const result = await showDialog(TextDialog, {
        icon: 'trash-alt',
        tone: 'danger',
        confirmVariant: 'danger',
        label: `Type “${expectedText}” to confirm`,
        schema: z.string().refine(isExpectedText, `That doesn’t match “${expectedText}”`),
        inputProps: { autoCorrect: false },
        ...props,
      });
      return result !== null;
    },
  };
}

// iOS drops a dialog, picker or share sheet that is presented while another is being dismissed, so
// there the result waits for onDismiss. Android has no such event and needs none.
function RequestedDialog({ dialog: { Component, props }, onClosed }) {
  const [answer, setAnswer] = useState(null);

  if (Platform.OS !== 'ios') {
    return <Component {...props} onResolve={onClosed} />;
  }
  return (
    <Component
      {...props}
      visible={answer === null}
      onResolve={(result) => setAnswer({ result })}
      onDismiss={() => onClosed(answer?.result ?? null)}
    />
  );
}

/** Shows the dialogs requested through useDialog, one at a time and in order. */
export function DialogHost({ children }) {
  const { createId } = useServices();
  const [queue, setQueue] = useState([]);
  const [lastClosedId, setLastClosedId] = useState(null);

  const dialogRequests = useMemo(() => {
    function showDialog(Component, props) {
      const id = createId();
      return new Promise((resolve) => {
        setQueue((dialogs) => [...dialogs, { id, Component, props, resolve }]);
      });
    }
    return createDialogRequests(showDialog);
  }, [createId]);

  const [dialog] = queue;

  function resolveDialog(result) {
    setQueue((dialogs) => dialogs.filter(({ id }) => id !== dialog.id));
    setLastClosedId(dialog.id);
    dialog.resolve(result);
  }

  return (
    <DialogContext value={dialogRequests}>
      {children}
      {lastClosedId && <TouchBlocker key={lastClosedId} />}
      {dialog && <RequestedDialog key={dialog.id} dialog={dialog} onClosed={resolveDialog} />}
    </DialogContext>
  );
}

export function useDialog() {
  return useContext(DialogContext);
}
