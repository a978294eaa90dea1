import FileUp from 'lucide-react-native/icons/file-up';
import type { AppFeature } from '../../types/feature';
import { ImportScreen } from './ImportScreen';
import { ImportSettingsPage } from './ImportSettingsPage';

const permission = 'settings:edit';

export const importsFeature: AppFeature = {
  screens: [{ name: 'Import', component: ImportScreen, path: 'import/:kind?', permission }],
  settingsItems: [
    {
      key: 'import',
      group: 'Data',
      label: 'Import',
      description: 'Bring in data from other tools',
      icon: FileUp,
      component: ImportSettingsPage,
      permission,
      order: 72,
    },
  ],
};
