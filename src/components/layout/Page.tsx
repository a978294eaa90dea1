import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useLayout } from '../../hooks/useLayout';
import { useSyncEngine } from '../../sync/SyncProvider';
import { BottomFade, FADE_HEIGHT } from './BottomFade';

/** Page padding for content that fills the screen and scrolls inside, such as a list. */
export function FixedPage({ children }: PropsWithChildren): ReactElement {
  const { pagePadding, gap } = useLayout();
  return (
    <View style={{ flex: 1, gap: gap - 4, paddingHorizontal: pagePadding, paddingTop: gap }}>
      {children}
    </View>
  );
}

/** A scrolling column of cards with pull to refresh. `isPane` drops the padding inside a FixedPage. */
export function ScrollPage({
  isPane,
  children,
}: PropsWithChildren<{ isPane?: boolean }>): ReactElement {
  const { pagePadding, gap } = useLayout();
  const { pullChanges } = useSyncEngine();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const padding = isPane ? {} : { paddingHorizontal: pagePadding, paddingTop: gap };

  function refreshPage(): void {
    setIsRefreshing(true);
    void pullChanges().then(() => setIsRefreshing(false));
  }

  return (
    <View style={{ flex: 1 }}>
      <KeyboardAwareScrollView
        bottomOffset={32}
        keyboardShouldPersistTaps="handled"
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refreshPage} />}
        contentContainerStyle={{ flexGrow: 1, gap, paddingBottom: FADE_HEIGHT, ...padding }}
      >
        {children}
      </KeyboardAwareScrollView>
      <BottomFade />
    </View>
  );
}
