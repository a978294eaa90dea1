import { useRoute } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/ui/Button';
import { useNavigator } from '../../hooks/useNavigator';

export function SearchButton(): ReactElement | null {
  const navigator = useNavigator();
  const isSearchScreen = useRoute().name === 'Search';
  if (isSearchScreen) {
    return null;
  }
  return <IconButton icon={Search} label="Search" onPress={() => navigator.navigate('Search')} />;
}
