import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Package from 'lucide-react-native/icons/package';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { StockMovementCause } from '../../../server/src/domain/products.ts';
import type { Tone } from '../../theme/palette';

interface CausePresentation {
  label: string;
  icon: LucideIcon;
  tone: Tone;
}

export const CAUSE_PRESENTATIONS: Record<StockMovementCause, CausePresentation> = {
  opening: { label: 'Opening stock', icon: Package, tone: 'neutral' },
  received: { label: 'Received', icon: PackagePlus, tone: 'success' },
  written_off: { label: 'Written off', icon: PackageMinus, tone: 'danger' },
  counted: { label: 'Counted', icon: ClipboardCheck, tone: 'neutral' },
  order_confirmed: { label: 'Order confirmed', icon: ShoppingCart, tone: 'info' },
  order_cancelled: { label: 'Order cancelled', icon: Undo2, tone: 'warning' },
};
