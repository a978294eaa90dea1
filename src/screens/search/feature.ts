import Search from 'lucide-react-native/icons/search';
import type { AppFeature } from '../../types/feature';
import { SearchButton } from './SearchButton';
import { SearchScreen } from './SearchScreen';

export const searchFeature: AppFeature = {
  screens: [{ name: 'Search', component: SearchScreen, path: 'search' }],
  topBarButtons: [
    {
      component: SearchButton,
      order: 10,
      menuEntry: { label: 'Search', icon: Search, route: 'Search' },
    },
  ],
};
