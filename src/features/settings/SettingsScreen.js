import { TabScreen } from '../profiles/TabScreen';

export function SettingsScreen() {
  return <TabScreen title="Settings" />;
}
