import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../../context/theme';
import type { ChoiceProps } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Tabs of equal weight, scrolling sideways when they do not fit. */
export function SegmentedControl<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { tw } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const [centersByValue, setCentersByValue] = useState<Record<string, number>>({});
  const selectedCenter = centersByValue[props.value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - viewportWidth / 2) });
  }, [selectedCenter, viewportWidth]);

  return (
    <View style={tw`overflow-hidden rounded-control bg-neutral-tint`}>
      <ScrollView
        ref={scrollViewRef}
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={tw`grow`}
      >
        <View role="tablist" aria-label={props.label} style={tw`grow flex-row px-1`}>
          {props.options.map(({ value, label }) => {
            const isSelected = value === props.value;
            return (
              <Touchable
                key={value}
                role="tab"
                label={label}
                onLayout={({ nativeEvent: { layout } }) =>
                  setCentersByValue(centers => ({
                    ...centers,
                    [value]: layout.x + layout.width / 2,
                  }))
                }
                aria-selected={isSelected}
                onPress={() => props.onChange(value)}
                style={tw`min-h-11.5 grow py-1`}
              >
                <View
                  style={tw.style(
                    'grow justify-center rounded-[10px] px-2.5',
                    isSelected && 'bg-surface',
                  )}
                >
                  <Text
                    variant="strong"
                    color={isSelected ? 'primary' : 'secondary'}
                    style={tw`text-center`}
                  >
                    {label}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
