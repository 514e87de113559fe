import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { FormScreen, TextField, useZodForm } from '../../../components/form';
import { Card, QueryContent, ScrollContent, showToast, StackScreen } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import { useFormatter } from '../../../contexts/FormatterContext';
import { hasReminders } from '../../../domain/medicine';
import { useActiveProfile } from '../../profiles/ActiveProfileContext';
import { useReminderPermissionRequest } from '../../reminders/useReminderPermissionRequest';
import { useGetMedicineDetailQuery, useSaveMedicineMutation } from '../cabinet.api';
import { DescriptionCard } from './DescriptionCard';
import { FirstDoses } from './FirstDoses';
import { createMedicineFormSchema } from './medicineFormSchema';
import { createDefaultMedicine, toFormValues, toSaveRequest } from './medicineFormValues';
import { OptionsGroup } from './OptionsGroup';
import { PhotosCard } from './PhotosCard';
import { RegimenSummary } from './RegimenSummary';
import { ScheduleCards } from './ScheduleCards';

/** `detail` is undefined for a new medicine. */
function MedicineForm({ detail, defaultColor }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const requestReminderPermission = useReminderPermissionRequest();
  const [saveMedicine] = useSaveMedicineMutation();

  // Both are fixed when the form opens: a notification can switch profile or log a dose meanwhile.
  const [profile] = useState(useActiveProfile());
  const [medicine] = useState(
    () =>
      detail?.medicine ??
      createDefaultMedicine({ profileId: profile.id, color: defaultColor, today }),
  );

  const schema = useMemo(() => createMedicineFormSchema(formatter), [formatter]);
  const form = useZodForm(schema, {
    ...toFormValues(medicine, formatter, today),
    photos: detail?.photos ?? [],
  });

  async function handleSubmit(parsedValues) {
    const request = toSaveRequest(parsedValues, medicine, today);
    const { error } = await saveMedicine(request);
    if (error) {
      return;
    }
    showToast(`${request.fields.name} ${detail ? 'saved' : 'added'}`);
    navigation.goBack();
    if (hasReminders(request)) {
      await requestReminderPermission();
    }
  }

  return (
    <FormScreen
      title={`${detail ? 'Edit' : 'New'} medicine for ${profile.name}`}
      form={form}
      summary={<RegimenSummary detail={detail} />}
      onSubmit={handleSubmit}
    >
      <DescriptionCard isNew={!detail} />
      <PhotosCard />
      <ScheduleCards />
      <FirstDoses detail={detail} />
      <OptionsGroup />
      <Card>
        <TextField
          name="usage"
          label="Instructions"
          hint="Such as “Take with food”. Shown with each dose."
        />
        <TextField name="notes" label="Notes" multiline />
      </Card>
    </FormScreen>
  );
}

/** Route params: `medicineId` to edit a medicine, or `defaultColor` for a new one. */
export function MedicineFormScreen({ route }) {
  const { medicineId, defaultColor } = route.params;
  const query = useGetMedicineDetailQuery({ medicineId, today: useToday() }, { skip: !medicineId });

  if (!medicineId || query.data) {
    return <MedicineForm detail={query.data} defaultColor={defaultColor} />;
  }
  return (
    <StackScreen isModal title="Edit medicine">
      <ScrollContent>
        <QueryContent query={query}>{() => null}</QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
