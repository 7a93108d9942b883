import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ListRow, type ListRowContent } from './ListRow';
import { useColors } from '../../hooks/useColors';
import { RADII } from '../../theme';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends ListRowContent {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size target and one accessibility element. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <ListRow
      {...content}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <View
          style={[styles.track, { backgroundColor: isOn ? colors.selectedChip : colors.inactive }]}
        >
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 2, borderRadius: RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
