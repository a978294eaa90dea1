import type { ReactElement } from 'react';
import { FixedPage } from '../../components/layout/Page';
import { SplitView } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { NotAllowedMessage } from '../../components/states/QueryView';
import { useSession } from '../../context/session';
import { useContributions } from '../../hooks/useContributions';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../types/navigation';
import { SettingsList } from './SettingsList';

export function SettingsScreen({ navigation, route }: ScreenProps<'Settings'>): ReactElement {
  const { workspace } = useSession();
  const { isWide } = useLayout();
  const items = useContributions('settingsItems');
  const selectedKey = route.params?.page ?? (isWide ? items[0]?.key : undefined);
  const selectedItem = items.find(item => item.key === selectedKey);
  const SelectedPage = selectedItem?.component ?? NotAllowedMessage;

  function openPage(page: string): void {
    if (isWide) {
      navigation.setParams({ page });
    } else {
      navigation.push('Settings', { page });
    }
  }

  if (selectedKey && !isWide) {
    return (
      <Screen title={selectedItem?.label ?? 'Settings'}>
        <FixedPage>
          <SelectedPage />
        </FixedPage>
      </Screen>
    );
  }
  return (
    <Screen title="Settings" subtitle={workspace.name}>
      <FixedPage>
        <SplitView
          list={<SettingsList items={items} selectedKey={selectedKey} onOpen={openPage} />}
          detail={<SelectedPage />}
        />
      </FixedPage>
    </Screen>
  );
}
