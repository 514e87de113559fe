import { ColorField, TextField } from '../../../components/form';

export function ProfileFields() {
  return (
    <>
      <TextField name="name" label="Name" autoCapitalize="words" autoCorrect={false} />
      <TextField
        name="birthYear"
        label="Birth year (optional)"
        placeholder="For example 1958"
        inputMode="numeric"
      />
      <ColorField name="color" />
    </>
  );
}
