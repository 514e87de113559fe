import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { FormProvider, useFormState } from 'react-hook-form';

import { Button, hideToast, ScrollContent, StackScreen, useDialog } from '../ui';

/** Asks before a changed form is closed. Returns a function that runs an action without asking. */
function useDiscardGuard(control) {
  const navigation = useNavigation();
  const { requestConfirmation } = useDialog();
  const { isDirty } = useFormState({ control });
  const isGuardActiveRef = useRef(true);

  function confirmDiscard() {
    return requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isGuardActiveRef.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return async function runUnguarded(action) {
    isGuardActiveRef.current = false;
    try {
      await action();
    } finally {
      isGuardActiveRef.current = true;
    }
  };
}

/**
 * A full-screen form. `onSubmit(values)` and `deleteAction.onPress()` close the screen themselves
 * when they succeed. `summary` is shown above Save.
 */
export function FormScreen({ title, form, onSubmit, deleteAction, summary, children }) {
  const runUnguarded = useDiscardGuard(form.control);

  // A toast from the previous screen would cover a field.
  useEffect(hideToast, []);

  const footer = (
    <>
      {summary}
      <Button label="Save" onPress={() => runUnguarded(form.handleSubmit(onSubmit))} />
    </>
  );

  return (
    <FormProvider {...form}>
      <StackScreen isModal title={title} footer={footer}>
        <ScrollContent>
          {children}
          {deleteAction && (
            <Button
              variant="dangerSecondary"
              icon="trash-alt"
              label={deleteAction.label}
              onPress={() => runUnguarded(deleteAction.onPress)}
            />
          )}
        </ScrollContent>
      </StackScreen>
    </FormProvider>
  );
}
