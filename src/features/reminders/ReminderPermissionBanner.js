import { Banner } from '../../components/ui';
import { useReminderProblem } from './useReminderProblem';

/** Renders nothing unless reminders cannot arrive. */
export function ReminderPermissionBanner() {
  const problem = useReminderProblem();
  return problem && <Banner role="alert" {...problem} />;
}
