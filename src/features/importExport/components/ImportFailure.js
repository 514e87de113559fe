import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Banner, EmptyState } from '../../../components/ui';

const SOURCE_TEXTS = {
  clipboard: {
    invalidTitle: 'Clipboard does not contain a valid export',
    unreadableTitle: 'Couldn’t read the clipboard',
    defaultHint: 'Copy the whole text of a Yarrow export, then paste again.',
    hints: {
      empty: 'The clipboard is empty. Copy an export first, and allow pasting if your phone asks.',
      unreadable: 'Copy the export again, or choose a file instead.',
    },
  },
  file: {
    invalidTitle: 'This file does not contain a valid export',
    unreadableTitle: 'Couldn’t read this file',
    defaultHint:
      'Choose a file that Yarrow saved. Its name starts with “yarrow” and ends in “.json”.',
    hints: {
      empty: 'The file is empty. Export your records again.',
      unreadable: 'If it’s in cloud storage, download it to this phone first.',
    },
  },
};

export function ImportFailure({ source, failure: { code, explanation } }) {
  const texts = SOURCE_TEXTS[source];
  const title = code === 'unreadable' ? texts.unreadableTitle : texts.invalidTitle;
  const message = explanation ?? texts.hints[code] ?? texts.defaultHint;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <>
      <EmptyState icon="exclamation-triangle" tone="warning" title={title} message={message} />
      <Banner tone="brand" icon="shield-alt" message="Nothing on this phone was changed." />
    </>
  );
}
