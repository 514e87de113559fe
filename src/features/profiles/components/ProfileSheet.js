import { useNavigation } from '@react-navigation/native';

import { Button, Sheet } from '../../../components/ui';
import { useToday } from '../../../contexts/ClockContext';
import {
  useGetHouseholdDosesQuery,
  useHousehold,
  useSetActiveProfileMutation,
} from '../profiles.api';
import { ProfileRow } from './ProfileRow';

export function ProfileSheet({ onClose }) {
  const navigation = useNavigation();
  const { profiles, activeProfile } = useHousehold();
  const { data: doseEvents } = useGetHouseholdDosesQuery(useToday());
  const [setActiveProfile] = useSetActiveProfileMutation();

  async function selectProfile(profileId) {
    await setActiveProfile(profileId);
    onClose();
  }

  function openForm(profileId) {
    onClose();
    navigation.navigate('ProfileForm', { profileId });
  }

  return (
    <Sheet title="Profiles" onClose={onClose}>
      {profiles.map((profile) => (
        <ProfileRow
          key={profile.id}
          profile={profile}
          doseEvents={doseEvents?.filter((dose) => dose.profileId === profile.id)}
          isActive={profile.id === activeProfile.id}
          onSelect={() => selectProfile(profile.id)}
          onEdit={() => openForm(profile.id)}
        />
      ))}
      <Button variant="tinted" icon="user-plus" label="Add profile" onPress={() => openForm()} />
    </Sheet>
  );
}
