import { TabScreen } from '../profiles/TabScreen';

export function HealthScreen() {
  return <TabScreen title="Health" />;
}
