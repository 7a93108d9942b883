import { type ReactElement, type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Text as SvgText } from 'react-native-svg';

import { SEGMENT_MARKS } from './segmentMarks';
import { FONTS } from '../../theme';
import type { EntryState } from '../../utils/wheel/eligibility';
import { type LabelLayout, LINE_HEIGHT_EM } from '../../utils/wheel/labelLayout';
import { getPointAtAngle } from '../../utils/wheel/wheelGeometry';
import { createWheelLabel } from '../../utils/wheel/wheelLabel';

/** Moves the baseline so that capital letters are centered on their line. */
const BASELINE_OFFSET_EM = 0.35;
/** An SVG clips its content, and accents and emoji reach past their line. */
const SVG_PADDING_EM = 0.4;

interface SegmentLabelProps {
  entryState: EntryState;
  /** Degrees from the pointer to the segment's center line, at rotation 0. */
  centerAngle: number;
  color: string;
  layout: LabelLayout;
  rotationAngle: SharedValue<number>;
}

interface CounterRotationProps {
  rotationAngle: SharedValue<number>;
  children: ReactNode;
}

interface LinesProps {
  lines: string[];
  color: string;
  layout: LabelLayout;
}

/** Each label is a view of its own, since animating an SVG element redraws the SVG on Android. */
export function SegmentLabel({
  entryState: { entry, availability },
  centerAngle,
  color,
  layout,
  rotationAngle,
}: SegmentLabelProps): ReactElement {
  const { isUpright, fontSize, width, centerRadius } = layout;
  const Mark = SEGMENT_MARKS[availability]?.icon;
  const { lines, isRightToLeft } = useMemo(
    () => createWheelLabel(entry.name, Mark !== undefined, layout),
    [entry.name, Mark, layout],
  );
  const Lines = isRightToLeft ? NativeLines : SvgLines;
  const { x, y } = getPointAtAngle(centerAngle, centerRadius);
  const translation = [{ translateX: x }, { translateY: y }];

  const content = (
    <>
      {Mark && (
        <View style={{ padding: ((LINE_HEIGHT_EM - 1) * fontSize) / 2 }}>
          <Mark color={color} size={fontSize} />
        </View>
      )}
      <Lines lines={lines} color={color} layout={layout} />
    </>
  );
  if (isUpright) {
    return (
      <View style={[styles.label, { transform: translation }]}>
        <CounterRotation rotationAngle={rotationAngle}>{content}</CounterRotation>
      </View>
    );
  }
  // Unrotated text runs toward 3 o'clock.
  const transform = [...translation, { rotate: `${centerAngle - 90}deg` }];
  return (
    <View testID="wheel-label" style={[styles.label, styles.radial, { width, transform }]}>
      {content}
    </View>
  );
}

function CounterRotation({ rotationAngle, children }: CounterRotationProps): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-rotationAngle.get()}deg` }],
  }));
  return (
    <Animated.View testID="wheel-label" style={[styles.upright, rotationStyle]}>
      {children}
    </Animated.View>
  );
}

function SvgLines({ lines, color, layout }: LinesProps): ReactElement {
  const { isUpright, fontSize, width } = layout;
  const lineHeight = LINE_HEIGHT_EM * fontSize;
  const padding = SVG_PADDING_EM * fontSize;
  return (
    <View style={{ marginVertical: -padding }}>
      <Svg width={width} height={lines.length * lineHeight + 2 * padding}>
        {lines.map((line, index) => (
          <SvgText
            key={index}
            x={isUpright ? width / 2 : width}
            y={padding + (index + 0.5) * lineHeight + BASELINE_OFFSET_EM * fontSize}
            textAnchor={isUpright ? 'middle' : 'end'}
            fontFamily={FONTS.semiBold}
            // On iOS, SVG text selects a font of the family by weight, and the default is Regular.
            fontWeight={Platform.select({ ios: '600' })}
            fontSize={fontSize}
            fill={color}
          >
            {line}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}

/** Android's SVG text does not join Arabic letters, so right-to-left labels are native text. */
function NativeLines({ lines, color, layout: { fontSize } }: LinesProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      style={[styles.nativeText, { color, fontSize, lineHeight: LINE_HEIGHT_EM * fontSize }]}
    >
      {lines.join('\n')}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
  upright: { alignItems: 'center' },
  radial: { flexDirection: 'row-reverse', alignItems: 'center' },
  nativeText: { fontFamily: FONTS.semiBold, textAlign: 'center' },
});
