import type { LucideIcon } from 'lucide-react-native';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import Hash from 'lucide-react-native/icons/hash';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { Channel } from '../../api/chat';
import type { Tone } from '../../theme/palette';

export const CHANNEL_ICONS: Record<Channel['kind'], { icon: LucideIcon; tone: Tone }> = {
  news: { icon: Megaphone, tone: 'warning' },
  project: { icon: FolderKanban, tone: 'info' },
  topic: { icon: Hash, tone: 'success' },
};

export function describeChannel({ kind, accountName, description }: Channel): string {
  if (kind === 'project') {
    return accountName ?? 'Internal project';
  }
  return description ?? 'Open to everyone';
}
