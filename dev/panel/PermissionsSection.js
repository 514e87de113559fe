import { useSyncExternalStore } from 'react';

// What a fresh install has on Android 14.
const DEFAULT_ANDROID_SETTINGS = { areExactAlarmsAllowed: false, isBatteryOptimized: true };

// On a phone, a permission changes in the system settings and the app then regains focus.
function simulateForeground() {
  document.dispatchEvent(new Event('visibilitychange'));
}

function Checkbox({ label, onChange, ...props }) {
  return (
    <label>
      <input type="checkbox" onChange={({ target }) => onChange(target.checked)} {...props} />{' '}
      {label}
    </label>
  );
}

export function PermissionsSection({ imagePicker, notifications }) {
  const { subscribe, getSnapshot, setSystemState } = notifications;
  const { permission, androidSettings } = useSyncExternalStore(subscribe, getSnapshot);
  const updateAndroidSettings = (changes) =>
    setSystemState({ androidSettings: { ...androidSettings, ...changes } });

  return (
    <section onChange={simulateForeground}>
      <h2>Permissions</h2>
      <Checkbox
        label="Allow the camera"
        defaultChecked
        onChange={(isAllowed) => imagePicker.setSourceAllowed('camera', isAllowed)}
      />
      <Checkbox
        label="Allow the photo library"
        defaultChecked
        onChange={(isAllowed) => imagePicker.setSourceAllowed('library', isAllowed)}
      />
      <label>
        Notification permission{' '}
        <select
          value={permission}
          onChange={({ target }) => setSystemState({ permission: target.value })}
        >
          <option value="allowed">Granted</option>
          <option value="denied">Denied</option>
          <option value="notRequested">Never asked</option>
        </select>
      </label>
      <Checkbox
        label="Imitate Android’s alarm settings"
        checked={Boolean(androidSettings)}
        onChange={(isAndroid) =>
          setSystemState({ androidSettings: isAndroid ? DEFAULT_ANDROID_SETTINGS : null })
        }
      />
      {androidSettings && (
        <>
          <Checkbox
            label="Allow exact alarms"
            checked={androidSettings.areExactAlarmsAllowed}
            onChange={(areExactAlarmsAllowed) => updateAndroidSettings({ areExactAlarmsAllowed })}
          />
          <Checkbox
            label="Optimise the battery"
            checked={androidSettings.isBatteryOptimized}
            onChange={(isBatteryOptimized) => updateAndroidSettings({ isBatteryOptimized })}
          />
        </>
      )}
    </section>
  );
}
