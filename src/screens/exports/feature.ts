import Download from 'lucide-react-native/icons/download';
import type { AppFeature } from '../../types/feature';
import { ExportPage } from './ExportPage';

export const exportsFeature: AppFeature = {
  settingsItems: [
    {
      key: 'export',
      group: 'Data',
      label: 'Export',
      description: 'Take your data out as files',
      icon: Download,
      component: ExportPage,
      order: 73,
    },
  ],
};
