import { useState, useSyncExternalStore } from 'react';

import { loadSample } from '../sample/sample.api';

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

function PermissionCheckbox({ label, onChange }) {
  function changePermission({ target }) {
    onChange(target.checked);
    // On a phone, a permission changes in the system settings and the app then regains focus.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <label>
      <input type="checkbox" defaultChecked onChange={changePermission} /> {label}
    </label>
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
  const { clipboard, imagePicker } = services;
  return (
    <>
      <SampleSection store={store} />
      <section>
        <h2>Permissions</h2>
        <PermissionCheckbox
          label="Allow the camera"
          onChange={(isAllowed) => imagePicker.setSourceAllowed('camera', isAllowed)}
        />
        <PermissionCheckbox
          label="Allow the photo library"
          onChange={(isAllowed) => imagePicker.setSourceAllowed('library', isAllowed)}
        />
      </section>
      <ClipboardSection clipboard={clipboard} />
    </>
  );
}
