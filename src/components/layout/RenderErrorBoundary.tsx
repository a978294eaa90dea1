import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/theme';
import { StateMessage } from '../states/StateMessage';

function RecoveryScreen({ onRestart }: { onRestart(): void }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 bg-background`}>
      <StateMessage
        icon={TriangleAlert}
        tone="danger"
        title="Something went wrong"
        message="Millrace couldn’t show this screen. Your saved work and waiting changes are safe."
        action={{ label: 'Start again', icon: RefreshCw, onPress: onRestart }}
      />
    </View>
  );
}

export class RenderErrorBoundary extends Component<PropsWithChildren, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (this.state.hasFailed) {
      return <RecoveryScreen onRestart={() => this.setState({ hasFailed: false })} />;
    }
    return this.props.children;
  }
}
