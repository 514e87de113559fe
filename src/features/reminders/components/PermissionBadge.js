import { Badge } from '../../../components/ui';

const BADGES = {
  allowed: { label: 'Allowed', tone: 'brand' },
  denied: { label: 'Blocked', tone: 'warning' },
  notRequested: { label: 'Not set up', tone: 'warning' },
};

export function PermissionBadge({ permission }) {
  return permission && <Badge {...BADGES[permission]} />;
}
