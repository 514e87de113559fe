import { useRef, useState } from 'react';

import { ChoiceDialog } from './ChoiceDialog';
import { FieldFrame } from './FieldFrame';
import { TextInput } from './TextInput';

/** Asks for one text value. Resolves with `{ value }`, the output of the zod `schema`, or null. */
export function TextDialog({
  label,
  initialText = '',
  schema,
  inputProps,
  confirmLabel = 'Done',
  confirmVariant,
  onResolve,
  ...props
}) {
  const inputRef = useRef(null);
  const [text, setText] = useState(initialText);
  const [error, setError] = useState();

  function submitText() {
    const result = schema.safeParse(text);
    if (result.success) {
      onResolve({ value: result.data });
    } else {
      setError(result.error.issues[0].message);
    }
  }

  function changeText(nextText) {
    setText(nextText);
    setError(undefined);
  }

  return (
    <ChoiceDialog
      choices={[{ label: confirmLabel, variant: confirmVariant, onPress: submitText }]}
      onResolve={onResolve}
      // On Android, autoFocus runs before the dialog's window can show a keyboard.
      onShow={() => inputRef.current?.focus()}
      {...props}
    >
      <FieldFrame label={label} error={error}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={text}
          hasError={Boolean(error)}
          onChangeText={changeText}
          {...inputProps}
        />
      </FieldFrame>
    </ChoiceDialog>
  );
}
