import Package from 'lucide-react-native/icons/package';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import type { Product } from '../../api/products';
import { IconTile } from '../../components/ui/Icon';

export function ProductIcon({ type, size }: { type: Product['type']; size: number }): ReactElement {
  return type === 'goods' ? (
    <IconTile icon={Package} tone="accent" size={size} />
  ) : (
    <IconTile icon={Wrench} tone="info" size={size} />
  );
}
