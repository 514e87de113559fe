import { useState, useSyncExternalStore } from 'react';

import { loadSample } from '../sample/sample.api';
import { PermissionsSection } from './PermissionsSection';
import { RemindersSection } from './RemindersSection';

function SampleSection({ store }) {
  const [message, setMessage] = useState('');

  async function loadHousehold() {
    const wasLoaded = await loadSample(store, 'household');
    setMessage(wasLoaded ? '' : 'The sample needs an empty database. Erase all data in Settings.');
  }

  return (
    <section>
      <h2>Sample data</h2>
      <button onClick={loadHousehold}>Load the sample household</button>
      {message && <p role="status">{message}</p>}
    </section>
  );
}

function ClipboardSection({ clipboard }) {
  const text = useSyncExternalStore(clipboard.subscribe, clipboard.getText);
  return (
    <section>
      <h2>Clipboard</h2>
      <textarea
        aria-label="Clipboard text"
        rows={3}
        value={text}
        onChange={({ target }) => clipboard.writeText(target.value)}
      />
    </section>
  );
}

export function DevPanel({ services, store }) {
  const { clipboard, imagePicker, notifications } = services;
  return (
    <>
      <SampleSection store={store} />
      <PermissionsSection imagePicker={imagePicker} notifications={notifications} />
      <RemindersSection notifications={notifications} />
      <ClipboardSection clipboard={clipboard} />
    </>
  );
}
