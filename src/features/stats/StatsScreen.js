import { TabScreen } from '../profiles/TabScreen';

export function StatsScreen() {
  return <TabScreen title="Stats" />;
}
