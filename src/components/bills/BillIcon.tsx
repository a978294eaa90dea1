import type { ReactElement } from 'react';
import type { Bill } from '../../api/bills';
import { IconTile } from '../ui/Icon';
import { BILL_KIND_APPEARANCES } from './billLabels';

export function BillIcon({ kind, size = 36 }: { kind: Bill['kind']; size?: number }): ReactElement {
  const { icon, tone } = BILL_KIND_APPEARANCES[kind];
  return <IconTile icon={icon} tone={tone} size={size} />;
}
