import { useState } from 'react';

import { Banner, Button, QueryContent, ScrollContent, StackScreen } from '../../components/ui';
import { sumBy } from '../../domain/collections';
import { exceedsClipboardCapacity } from '../../domain/exportEnvelope';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { useActiveProfile } from '../profiles/ActiveProfileContext';
import { COUNT_FIELDS, ExportContents } from './components/ExportContents';
import { ExportScopeOptions } from './components/ExportScopeOptions';
import { useCountHouseholdRecordsQuery } from './importExport.api';
import { useExportFlow } from './useExportFlow';

const DESTINATION_BUTTONS = [
  { destination: 'clipboard', icon: 'copy', label: 'Copy to clipboard' },
  { destination: 'file', icon: 'file-download', label: 'Save as a file' },
];

/** Route params: `scope`, 'profile' (the default) or 'all'. */
export function ExportScreen({ navigation, route }) {
  const activeProfile = useActiveProfile();
  const [scope, setScope] = useState(route.params?.scope ?? 'profile');
  const profileId = scope === 'all' ? null : activeProfile.id;
  const countsQuery = useFocusedQuery(useCountHouseholdRecordsQuery);
  const { busyDestination, startExport } = useExportFlow(profileId, () => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  const profileCounts = (countsQuery.data ?? []).filter(
    (counts) => scope === 'all' || counts.profileId === profileId,
  );
  const getCount = (field) => sumBy(profileCounts, (counts) => counts[field]);
  const isFileRecommended = exceedsClipboardCapacity(sumBy(COUNT_FIELDS, getCount));
  const recommendedDestination = isFileRecommended ? 'file' : 'clipboard';

  const footer = DESTINATION_BUTTONS.map(({ destination, ...buttonProps }) => (
    <Button
      key={destination}
      variant={destination === recommendedDestination ? 'primary' : 'secondary'}
      isBusy={destination === busyDestination}
      isDisabled={busyDestination !== null}
      onPress={() => startExport(destination)}
      {...buttonProps}
    />
  ));

  return (
    <StackScreen title="Export" footer={countsQuery.data && footer}>
      <ScrollContent>
        <QueryContent query={countsQuery}>
          {() => (
            <>
              <ExportScopeOptions scope={scope} onChange={setScope} />
              {isFileRecommended && (
                <Banner
                  tone="blue"
                  icon="info-circle"
                  title="Best saved as a file"
                  message="This many records may not fit on the clipboard."
                />
              )}
              <ExportContents getCount={getCount} />
            </>
          )}
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
