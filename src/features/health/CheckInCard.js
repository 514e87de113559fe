import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { useExclusiveHandler } from '../../hooks/useExclusiveHandler';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useActiveProfile } from '../profiles/ActiveProfileContext';
import { MoodPicker } from './components/MoodPicker';
import { useGetCheckInQuery, useSaveCheckInMutation } from './health.api';

const TITLE = 'How do you feel today?';

/** Saves the tapped mood at once, then opens that diary entry for details. */
export function CheckInCard() {
  const navigation = useNavigation();
  const profileId = useActiveProfile().id;
  const today = useToday();
  const { data: entry } = useFocusedQuery(useGetCheckInQuery, { profileId, date: today });
  const [saveCheckIn] = useSaveCheckInMutation();

  const selectMood = useExclusiveHandler(async (mood) => {
    // A tap while the form slides in would store a mood other than the one that the form shows.
    if (!navigation.isFocused()) {
      return;
    }
    const { data: savedEntry, error } = await saveCheckIn({ profileId, mood });
    if (!error) {
      navigation.navigate('SymptomForm', { entry: savedEntry, isCheckIn: true });
    }
  });

  return (
    <Card title={TITLE}>
      <MoodPicker label={TITLE} value={entry?.mood} onChange={selectMood} />
    </Card>
  );
}
