import { TabScreen } from '../profiles/TabScreen';

export function TodayScreen() {
  return <TabScreen title="Today" />;
}
