import { useEffect } from 'react';

import { Button, hideToast, ScrollContent, showToast, StackScreen } from '../../components/ui';
import { useActiveProfile } from '../profiles/ActiveProfileContext';
import { ImportFailure } from './components/ImportFailure';
import { ImportIntroduction } from './components/ImportIntroduction';
import { ImportPreview } from './components/ImportPreview';
import { ImportProgress } from './components/ImportProgress';
import { useImportFlow } from './useImportFlow';

const SOURCE_BUTTONS = [
  { source: 'clipboard', icon: 'paste', label: 'Paste from clipboard', variant: 'primary' },
  { source: 'file', icon: 'folder-open', label: 'Choose a file', variant: 'secondary' },
];

function ImportContent({ flow: { source, failure, preview, progress, isBusy, resetFlow } }) {
  if (progress !== null) {
    return <ImportProgress progress={progress} isWriting={preview !== null} />;
  }
  if (preview) {
    return (
      <>
        <ImportPreview summary={preview.summary} />
        <Button
          variant="text"
          label="Choose another export"
          isDisabled={isBusy}
          onPress={resetFlow}
        />
      </>
    );
  }
  return failure ? <ImportFailure source={source} failure={failure} /> : <ImportIntroduction />;
}

function ImportActions({ flow, onConfirm, onClose }) {
  const { preview, isBusy } = flow;
  if (preview?.summary.hasChanges) {
    return (
      <Button label="Confirm import" isBusy={isBusy} isDisabled={isBusy} onPress={onConfirm} />
    );
  }
  if (preview) {
    return <Button label="Done" onPress={onClose} />;
  }
  return SOURCE_BUTTONS.map(({ source, ...buttonProps }) => (
    <Button
      key={source}
      isBusy={isBusy && source === flow.source}
      isDisabled={isBusy}
      onPress={() => flow.loadSource(source)}
      {...buttonProps}
    />
  ));
}

export function ImportScreen({ navigation }) {
  const isFirstRun = useActiveProfile() === null;
  const flow = useImportFlow();

  // A toast from the previous screen would cover a button.
  useEffect(hideToast, []);

  async function handleConfirm() {
    if (!(await flow.confirmImport())) {
      return;
    }
    showToast('Records imported');
    // On first run the navigator replaces every route as soon as a profile exists.
    if (!isFirstRun && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <StackScreen
      title="Import"
      footer={<ImportActions flow={flow} onConfirm={handleConfirm} onClose={navigation.goBack} />}
    >
      <ScrollContent>
        <ImportContent flow={flow} />
      </ScrollContent>
    </StackScreen>
  );
}
