import { useState } from 'react';

import { FormScreen, TextField } from '../../components/form';
import { Card, showToast, useDialog } from '../../components/ui';
import { formatCount, formatList } from '../../domain/text';
import { ProfileFields } from './components/ProfileFields';
import {
  useCreateProfileMutation,
  useDeleteProfileMutation,
  useHousehold,
  useLazyCountProfileRecordsQuery,
  useUpdateProfileMutation,
} from './profiles.api';
import { useProfileForm } from './useProfileForm';

function describeDeletion(counts) {
  const records = formatList([
    formatCount(counts.medicineCount, 'medicine'),
    formatCount(counts.doseEventCount, 'dose record'),
    formatCount(counts.vitalReadingCount, 'reading'),
    formatCount(counts.symptomEntryCount, 'diary entry', 'diary entries'),
  ]);
  return `${records} will be removed, with any photos. This can’t be undone.`;
}

/** Route params: `profileId`, absent for a new profile. */
export function ProfileFormScreen({ navigation, route }) {
  const { profiles } = useHousehold();
  // Held in state because the profile leaves the household before this screen closes on deletion.
  const [profile] = useState(profiles.find(({ id }) => id === route.params?.profileId));
  const form = useProfileForm(profile);
  const { requestTypedConfirmation } = useDialog();
  const [createProfile] = useCreateProfileMutation();
  const [updateProfile] = useUpdateProfileMutation();
  const [deleteProfile] = useDeleteProfileMutation();
  const [countProfileRecords] = useLazyCountProfileRecordsQuery();

  async function saveProfile(fields) {
    const { error } = await (profile
      ? updateProfile({ profileId: profile.id, fields })
      : createProfile(fields));
    if (!error) {
      showToast(`${fields.name}’s profile ${profile ? 'saved' : 'added'}`);
      navigation.goBack();
    }
  }

  async function confirmDeletion() {
    const { data: counts, isSuccess } = await countProfileRecords(profile.id);
    return (
      isSuccess &&
      requestTypedConfirmation({
        title: `Delete ${profile.name}’s profile?`,
        message: describeDeletion(counts),
        expectedText: profile.name,
        confirmLabel: 'Delete',
      })
    );
  }

  async function handleDelete() {
    if (!(await confirmDeletion())) {
      return;
    }
    const { error } = await deleteProfile(profile.id);
    if (error) {
      return;
    }
    showToast(`${profile.name}’s profile deleted`);
    // After the last profile, the navigator replaces every route with First run.
    if (profiles.length > 1) {
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={profile ? `Edit ${profile.name}’s profile` : 'New profile'}
      form={form}
      onSubmit={saveProfile}
      deleteAction={profile && { label: 'Delete profile', onPress: handleDelete }}
    >
      <Card>
        <ProfileFields />
      </Card>
      <Card>
        <TextField
          name="allergies"
          label="Allergies (optional)"
          placeholder="For example penicillin"
          hint="Shown at the top of the report for the doctor."
          multiline
        />
      </Card>
    </FormScreen>
  );
}
