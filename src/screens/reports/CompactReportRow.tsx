import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { TitleCell } from '../../components/ui/Table';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useTheme } from '../../context/theme';

interface CompactReportRowProps {
  title: string;
  caption: string;
  primaryValue: ReactNode;
  facts: { label: string; text: string }[];
  /** What a screen reader announces for a pressable row. */
  label: string;
  onPress?: () => unknown;
}

export function CompactReportRow(props: CompactReportRowProps): ReactElement {
  const { title, caption, primaryValue, facts, label, onPress } = props;
  const { tw } = useTheme();
  const style = tw`min-h-14 justify-center gap-1 border-t border-border px-4 py-2.5`;
  const content = (
    <>
      <View style={tw`flex-row justify-between gap-3`}>
        <TitleCell title={title} subtitle={caption} />
        <View style={tw`shrink-0`}>{primaryValue}</View>
      </View>
      {facts.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-x-4 gap-y-0.5`}>
          {facts.map(fact => (
            <Text key={fact.label} variant="caption">
              {`${fact.label} `}
              <Text variant="label" color="primary">
                {fact.text}
              </Text>
            </Text>
          ))}
        </View>
      )}
    </>
  );

  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}
