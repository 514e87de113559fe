import { preventNumberBreaks } from '../domain/text';
import { Text } from './ui';

/** For a ListRow's title: the name, then the strength in a lighter style. */
export function MedicineName({ name, strength }) {
  return (
    <>
      {name}
      {Boolean(strength) && <Text color="textMuted"> {preventNumberBreaks(strength)}</Text>}
    </>
  );
}
