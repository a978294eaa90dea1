import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScrollPage } from '../../components/layout/Page';
import { Card, GroupHeader } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../context/session';
import type { SettingsItem } from '../../types/feature';
import { useSignOut } from './useSignOut';

const GROUPS: SettingsItem['group'][] = ['You', 'Workspace', 'Sales and projects', 'Data'];

interface SettingsListProps {
  items: SettingsItem[];
  selectedKey: string | undefined;
  onOpen(key: string): void;
}

export function SettingsList({ items, selectedKey, onOpen }: SettingsListProps): ReactElement {
  const { member } = useSession();
  const confirmSignOut = useSignOut();
  return (
    <ScrollPage isPane>
      <Card>
        {GROUPS.filter(group => items.some(item => item.group === group)).map(group => (
          <View key={group}>
            <GroupHeader title={group} />
            {items
              .filter(item => item.group === group)
              .map((item, index) => (
                <ListRow
                  key={item.key}
                  leading={<IconTile icon={item.icon} size={36} />}
                  title={item.label}
                  subtitle={item.description}
                  isFirst={index === 0}
                  isSelected={item.key === selectedKey}
                  hasChevron
                  onPress={() => onOpen(item.key)}
                />
              ))}
          </View>
        ))}
      </Card>
      <Card>
        <ListRow
          leading={<IconTile icon={LogOut} tone="neutral" size={36} />}
          title="Sign out"
          subtitle={member.email}
          isFirst
          onPress={confirmSignOut}
        />
      </Card>
    </ScrollPage>
  );
}
