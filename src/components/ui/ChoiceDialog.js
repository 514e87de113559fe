import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Column } from './Layout';

/** Each of `choices` is a `value` and the props of a Button. Cancelling resolves with null. */
export function ChoiceDialog({ choices, cancelLabel = 'Cancel', onResolve, children, ...props }) {
  return (
    <Dialog onCancel={() => onResolve(null)} {...props}>
      {children}
      <Column gap="sm" style={styles.buttons}>
        {choices.map(({ value, ...buttonProps }) => (
          <Button key={buttonProps.label} onPress={() => onResolve(value)} {...buttonProps} />
        ))}
        <Button variant="secondary" label={cancelLabel} onPress={() => onResolve(null)} />
      </Column>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: 8 },
});
