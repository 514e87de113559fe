import { useNavigation } from '@react-navigation/native';

import { IconButton, ListRow, RowGroup } from '../../../components/ui';
import { joinDetails } from '../../../domain/text';
import { ProfileAvatar } from '../../profiles/components/ProfileAvatar';

/** The details that head the report, so that a missing allergy is noticed before sharing. */
export function PatientCard({ profile }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<ProfileAvatar profile={profile} size={44} />}
        title={joinDetails([profile.name, profile.birthYear && `born ${profile.birthYear}`])}
        subtitle={`Allergies: ${profile.allergies ?? 'None recorded'}`}
        action={
          <IconButton
            icon="pen"
            iconSize={15}
            label="Edit birth year and allergies"
            onPress={() => navigation.navigate('ProfileForm', { profileId: profile.id })}
          />
        }
      />
    </RowGroup>
  );
}
