import type { LucideIcon } from 'lucide-react-native';

/** A command that a button or a menu offers. */
export interface Action {
  label: string;
  icon: LucideIcon;
  /** While a returned promise is pending the control is busy; a rejection shows as a toast. */
  onPress(): unknown;
  isDestructive?: boolean;
  /** Disables the action and tells the user why. */
  disabledReason?: string;
}
