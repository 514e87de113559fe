import { useState } from 'react';

import {
  EmptyState,
  FloatingActionButton,
  LabeledGroup,
  QueryContent,
  ScrollContent,
} from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { groupBy } from '../../domain/collections';
import { isAsNeeded } from '../../domain/medicine';
import { formatCount } from '../../domain/text';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { findLeastUsedColor } from '../../styles/theme';
import { useActiveProfile } from '../profiles/ActiveProfileContext';
import { TabScreen } from '../profiles/TabScreen';
import { useGetCabinetQuery } from './cabinet.api';
import { ArchiveSection } from './components/ArchiveSection';
import { MedicineList } from './components/MedicineList';
import { PauseAllButton } from './components/PauseAllButton';
import { SearchInput } from './components/SearchInput';
import { PausedMedicinesBanner } from './PausedMedicinesBanner';
import { searchMedicines } from './searchMedicines';

function getGroupLabel(medicine) {
  if (medicine.archived) {
    return 'Archived';
  }
  return isAsNeeded(medicine) ? 'As needed' : 'Scheduled';
}

function MedicineGroups({ medicines }) {
  const medicinesByLabel = groupBy(medicines, getGroupLabel);
  return ['Scheduled', 'As needed', 'Archived']
    .filter((label) => medicinesByLabel.has(label))
    .map((label) => (
      <LabeledGroup key={label} label={label}>
        <MedicineList medicines={medicinesByLabel.get(label)} />
      </LabeledGroup>
    ));
}

function SearchResults({ medicines, searchText }) {
  const matches = searchMedicines(medicines, searchText);
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title="No medicines found"
        message={`Nothing matches “${searchText.trim()}”. Try fewer letters.`}
      />
    );
  }
  return <MedicineGroups medicines={matches} />;
}

function AllMedicines({ medicines }) {
  const archivedMedicines = medicines.filter((medicine) => medicine.archived);
  return (
    <>
      <PausedMedicinesBanner medicines={medicines} />
      <MedicineGroups medicines={medicines.filter((medicine) => !medicine.archived)} />
      {archivedMedicines.length > 0 && <ArchiveSection medicines={archivedMedicines} />}
      <PauseAllButton medicines={medicines} />
    </>
  );
}

function CabinetContent({ medicines, onAdd }) {
  const profile = useActiveProfile();
  const [searchText, setSearchText] = useState('');

  if (medicines.length === 0) {
    return (
      <EmptyState
        icon="briefcase-medical"
        accentIcons={['capsules', 'camera']}
        title="The cabinet is empty"
        message={`Add each medicine that ${profile.name} takes, with its dose and times.`}
        action={{ label: 'Add the first one', onPress: onAdd }}
      />
    );
  }
  return (
    <>
      <SearchInput label="Search medicines" value={searchText} onChange={setSearchText} />
      {searchText.trim() === '' ? (
        <AllMedicines medicines={medicines} />
      ) : (
        <SearchResults medicines={medicines} searchText={searchText} />
      )}
    </>
  );
}

export function CabinetScreen({ navigation }) {
  const profile = useActiveProfile();
  const query = useFocusedQuery(useGetCabinetQuery, { profileId: profile.id, today: useToday() });
  const currentMedicines = query.data?.filter((medicine) => !medicine.archived);
  const openForm = () =>
    navigation.navigate('MedicineForm', {
      defaultColor: findLeastUsedColor(currentMedicines ?? []),
    });

  return (
    <TabScreen
      title="Cabinet"
      subtitle={currentMedicines && formatCount(currentMedicines.length, 'medicine')}
    >
      <ScrollContent hasFloatingButton>
        <QueryContent query={query}>
          {/* The key clears a search that would hide a medicine that was just added. */}
          {(medicines) => (
            <CabinetContent key={medicines.length} medicines={medicines} onAdd={openForm} />
          )}
        </QueryContent>
      </ScrollContent>
      <FloatingActionButton label="Add medicine" onPress={openForm} />
    </TabScreen>
  );
}
