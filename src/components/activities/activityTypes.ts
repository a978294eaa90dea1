import type { LucideIcon } from 'lucide-react-native';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Phone from 'lucide-react-native/icons/phone';
import Presentation from 'lucide-react-native/icons/presentation';
import Users from 'lucide-react-native/icons/users';
import {
  ACTIVITY_TYPE_LABELS,
  ACTIVITY_TYPES,
  type ActivityType,
} from '../../../server/src/domain/activities.ts';
import type { Tone } from '../../theme/palette';

export const ACTIVITY_TYPE_STYLES: Record<ActivityType, { icon: LucideIcon; tone: Tone }> = {
  call: { icon: Phone, tone: 'success' },
  meeting: { icon: Users, tone: 'info' },
  demo: { icon: Presentation, tone: 'accent' },
  todo: { icon: ListTodo, tone: 'neutral' },
};

export const ACTIVITY_TYPE_OPTIONS = ACTIVITY_TYPES.map(value => ({
  value,
  label: ACTIVITY_TYPE_LABELS[value],
  icon: ACTIVITY_TYPE_STYLES[value].icon,
}));
