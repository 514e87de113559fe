import { Icon, LabeledGroup, ListRow, RowGroup } from '../../../components/ui';
import { formatList } from '../../../domain/text';
import { ProfileAvatar } from '../../profiles/components/ProfileAvatar';
import { useHousehold } from '../../profiles/profiles.api';

function ScopeOption({ title, isSelected, ...props }) {
  return (
    <ListRow
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      title={title}
      trailing={
        <Icon
          name={isSelected ? 'check-circle' : 'circle'}
          color={isSelected ? 'brand' : 'outline'}
          isOutlined={!isSelected}
          size={24}
        />
      }
      {...props}
    />
  );
}

export function ExportScopeOptions({ scope, onChange }) {
  const { profiles, activeProfile } = useHousehold();
  return (
    <LabeledGroup label="Whose records">
      <RowGroup role="radiogroup" aria-label="Whose records">
        <ScopeOption
          leading={<ProfileAvatar profile={activeProfile} />}
          title={activeProfile.name}
          subtitle="This profile only"
          isSelected={scope === 'profile'}
          onPress={() => onChange('profile')}
        />
        <ScopeOption
          icon="users"
          title="All profiles"
          subtitle={formatList(profiles.map((profile) => profile.name))}
          isSelected={scope === 'all'}
          onPress={() => onChange('all')}
        />
      </RowGroup>
    </LabeledGroup>
  );
}
