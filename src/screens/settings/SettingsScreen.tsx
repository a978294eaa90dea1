import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FixedPage } from '../../components/layout/Page';
import { Screen } from '../../components/layout/Screen';
import { NotAllowedMessage } from '../../components/states/QueryView';
import { Button } from '../../components/ui/Button';
import { useSession } from '../../context/session';
import { useTheme } from '../../context/theme';
import { useContributions } from '../../hooks/useContributions';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../types/navigation';
import { SettingsList } from './SettingsList';

export function SettingsScreen({ navigation, route }: ScreenProps<'Settings'>): ReactElement {
  const { workspace } = useSession();
  const { tw } = useTheme();
  const { isWide, gap } = useLayout();
  const items = useContributions('settingsItems');
  const selectedKey = route.params?.page ?? (isWide ? items[0]?.key : undefined);
  const selectedItem = items.find(item => item.key === selectedKey);
  const SelectedPage = selectedItem?.component;
  const showsList = isWide || selectedKey === undefined;

  function openPage(page: string): void {
    if (isWide) {
      navigation.setParams({ page });
    } else {
      navigation.push('Settings', { page });
    }
  }

  // One tree for both layouts, so that rotating a tablet keeps an open form's input.
  return (
    <Screen
      title={showsList ? 'Settings' : (selectedItem?.label ?? 'Settings')}
      subtitle={workspace.name}
    >
      <FixedPage>
        <View style={[tw`flex-1 flex-row`, { gap }]}>
          {showsList && (
            <View style={{ flex: 2 }}>
              <SettingsList items={items} selectedKey={selectedKey} onOpen={openPage} />
            </View>
          )}
          {selectedKey !== undefined && (
            <View style={{ flex: 3 }}>
              {SelectedPage ? (
                <SelectedPage />
              ) : (
                <NotAllowedMessage>
                  <Button
                    label="Open your settings"
                    onPress={() => navigation.setParams({ page: undefined })}
                  />
                </NotAllowedMessage>
              )}
            </View>
          )}
        </View>
      </FixedPage>
    </Screen>
  );
}
