import { SegmentedControl } from '../../../components/ui';
import { useSettings, useUpdateSettingsMutation } from '../../../store/settings.api';

/** A SegmentedControl that reads and writes the setting `name`. */
export function SettingChoice({ name, ...props }) {
  const settings = useSettings();
  const [updateSettings] = useUpdateSettingsMutation();
  return (
    <SegmentedControl
      value={settings[name]}
      onChange={(value) => updateSettings({ [name]: value })}
      {...props}
    />
  );
}
