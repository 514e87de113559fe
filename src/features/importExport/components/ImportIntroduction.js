import { EmptyState, ListRow, RowGroup } from '../../../components/ui';

export function ImportIntroduction() {
  return (
    <>
      <EmptyState
        icon="file-import"
        accentIcons={['clipboard', 'folder-open']}
        title="Bring in your records"
        message="Restore a backup, or add what was logged on another phone."
      />
      <RowGroup>
        <ListRow
          icon="eye"
          title="You check it first"
          subtitle="Nothing changes until you confirm"
        />
        <ListRow
          icon="check-double"
          title="No doubles"
          subtitle="Of two copies, the newer is kept"
        />
      </RowGroup>
    </>
  );
}
