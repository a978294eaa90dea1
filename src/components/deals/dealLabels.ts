import type { Deal } from '../../api/deals';
import type { BadgeProps } from '../ui/Badge';

export function getDealBadge({ status, isLead, stageName }: Deal): BadgeProps {
  if (status === 'won') {
    return { label: 'Won', tone: 'success' };
  }
  if (status === 'lost') {
    return { label: 'Lost', tone: 'danger' };
  }
  return isLead ? { label: 'Lead', tone: 'info' } : { label: stageName, tone: 'accent' };
}
