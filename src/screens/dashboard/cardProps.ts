import type { Dashboard } from '../../api/dashboard';

/** A tile or card renders nothing when the member's role receives no figure for it. */
export interface CardProps {
  dashboard: Dashboard;
  /** The workspace's base currency. */
  currency: string;
}
