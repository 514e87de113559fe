import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormField } from '../../../components/form';
import { Chip, IconButton, Row, TextInput } from '../../../components/ui';
import { useStyles } from '../../../contexts/ThemeContext';
import { deduplicateTags, isSameTag } from '../../../domain/symptomTags';
import { appendTypedTags } from '../useSymptomForm';

function TagChips({ tags, selectedTags, onChange }) {
  return (
    <Row role="group" aria-label="Symptoms" isWrapping>
      {tags.map((tag) => {
        const otherTags = selectedTags.filter((selectedTag) => !isSameTag(selectedTag, tag));
        const isSelected = otherTags.length < selectedTags.length;
        return (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherTags : [...selectedTags, tag])}
          />
        );
      })}
    </Row>
  );
}

export function TagFields({ suggestedTags }) {
  const styles = useStyles(createStyles);
  const { getValues, setError, setValue } = useFormContext();
  // Held in state so that a tag outside suggestedTags keeps its chip when it is deselected.
  const [enteredTags, setEnteredTags] = useState(() => getValues('tags'));
  const chipTags = deduplicateTags([...suggestedTags, ...enteredTags]);

  function addTypedTags() {
    const { tags, error } = appendTypedTags(getValues(), chipTags);
    if (error) {
      setError('tagText', { message: error }, { shouldFocus: true });
      return;
    }
    setEnteredTags([...enteredTags, ...tags]);
    setValue('tags', tags, { shouldDirty: true });
    setValue('tagText', '', { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <FormField name="tags" label="Symptoms (optional)">
        {({ value, onChange }) => (
          <TagChips tags={chipTags} selectedTags={value} onChange={onChange} />
        )}
      </FormField>
      <FormField name="tagText" label="Another symptom">
        {({ value, onChange, onBlur, hasError }) => (
          <Row>
            <TextInput
              aria-label="Another symptom"
              placeholder="Type your own"
              enterKeyHint="done"
              value={value}
              hasError={hasError}
              onChangeText={onChange}
              onBlur={onBlur}
              onSubmitEditing={addTypedTags}
              style={styles.input}
            />
            <IconButton
              icon="plus"
              label="Add symptom"
              variant="tinted"
              color="onSummary"
              onPress={addTypedTags}
              style={styles.addButton}
            />
          </Row>
        )}
      </FormField>
    </>
  );
}

const createStyles = ({ size }) =>
  StyleSheet.create({
    input: { flex: 1 },
    addButton: { width: size.control, alignSelf: 'stretch' },
  });
