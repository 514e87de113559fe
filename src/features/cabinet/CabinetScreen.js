import { TabScreen } from '../profiles/TabScreen';

export function CabinetScreen() {
  return <TabScreen title="Cabinet" />;
}
