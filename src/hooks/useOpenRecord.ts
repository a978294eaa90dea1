import { useLinkTo } from '@react-navigation/native';
import type { NotificationTargetType } from '../../server/src/domain/notifications.ts';

const LINK_PREFIXES: Record<NotificationTargetType, string> = {
  deal: '/deals/',
  quote: '/quotes/',
  task: '/tasks/',
  project: '/projects/',
  channel: '/chat/',
  invoice: '/invoices/',
  activity: '/activities?activityId=',
};

/** Returns a function that opens a record of any feature through its deep link. */
export function useOpenRecord(): (type: NotificationTargetType, id: string) => void {
  const linkTo = useLinkTo();
  return (type, id) => linkTo(LINK_PREFIXES[type] + encodeURIComponent(id));
}
