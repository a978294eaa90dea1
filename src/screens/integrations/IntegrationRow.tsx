import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { setIntegrationEnabled, type Integration } from '../../api/integrations';
import { Avatar } from '../../components/ui/Avatar';
import { IconTile } from '../../components/ui/Icon';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useTheme } from '../../context/theme';
import { useSendRequest } from '../../hooks/useSendRequest';
import { describeIntegration } from './integrationLabels';

export function IntegrationRow({ integration }: { integration: Integration }): ReactElement {
  const { tw } = useTheme();
  const sendRequest = useSendRequest();
  // Moves the switch while the request is in flight; a failure moves it back.
  const [requestedEnabled, setRequestedEnabled] = useState<boolean>();
  const enabled = requestedEnabled ?? integration.enabled;

  async function saveEnabled(isOn: boolean): Promise<void> {
    setRequestedEnabled(isOn);
    try {
      await sendRequest(setIntegrationEnabled(integration.id, isOn));
    } finally {
      setRequestedEnabled(undefined);
    }
  }

  return (
    <View style={tw`flex-row items-center gap-3 border-t border-border px-4 py-2`}>
      {enabled && integration.isFailing ? (
        <IconTile icon={CircleAlert} tone="warning" size={36} />
      ) : (
        <Avatar name={integration.name} />
      )}
      <View style={tw`flex-1`}>
        <SwitchRow
          label={integration.name}
          description={describeIntegration({ ...integration, enabled })}
          isOn={enabled}
          onChange={saveEnabled}
        />
      </View>
    </View>
  );
}
