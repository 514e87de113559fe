import { EmptyState } from '../../../components/ui';
import { useActiveProfile } from '../../profiles/ActiveProfileContext';
import { useGetSymptomEntriesInfiniteQuery } from '../health.api';
import { PagedList } from './PagedList';
import { SymptomEntryCard } from './SymptomEntryCard';

export function SymptomsSegment({ onAdd }) {
  const profile = useActiveProfile();
  const query = useGetSymptomEntriesInfiniteQuery(profile.id);
  return (
    <PagedList
      label="Diary"
      query={query}
      renderRecord={(entry) => <SymptomEntryCard entry={entry} />}
      emptyState={
        <EmptyState
          icon="book-medical"
          accentIcons={['smile', 'pen']}
          title="No diary entries yet"
          message={`Note how ${profile.name} feels each day, and you’ll have it ready for the next appointment.`}
          action={{ label: 'Write first entry', onPress: onAdd }}
        />
      }
    />
  );
}
