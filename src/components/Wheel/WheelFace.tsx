import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { Circle, Path, Text as SvgText } from 'react-native-svg';

import { WheelCanvas } from './WheelCanvas';
import { useColors } from '../../hooks/useColors';
import { EMPTY_SEGMENT_FILLS, FONTS } from '../../theme';
import { hasEnoughToSpin } from '../../utils/lists/entryList';
import { getSegmentColors } from '../../utils/wheel/segmentColors';
import {
  createSectorPath,
  getPointAtAngle,
  getSegmentAngle,
  SEGMENT_RADIUS,
  WHEEL_RADIUS,
} from '../../utils/wheel/wheelGeometry';
import {
  createWheelLabel,
  LABEL_INNER_RADIUS,
  LABEL_OUTER_RADIUS,
  type WheelLabel,
} from '../../utils/wheel/wheelLabel';

/** A wheel with too few entries to spin is filled up to this count with blank segments. */
const PLACEHOLDER_SEGMENT_COUNT = 8;
const RIM_DOT_COUNT = 24;
const RIM_DOTS = Array.from({ length: RIM_DOT_COUNT }, (_, index) =>
  getPointAtAngle((index + 0.5) * (360 / RIM_DOT_COUNT), (SEGMENT_RADIUS + WHEEL_RADIUS) / 2),
);
/** Moves the baseline so that capital letters are centered on the segment's center line. */
const BASELINE_OFFSET_EM = 0.35;

interface WheelFaceProps {
  names: string[];
  diameter: number;
}

interface PositionedLabel extends WheelLabel {
  color: string;
  /** Degrees from the 3 o'clock direction, in which unrotated text runs. */
  rotationAngle: number;
}

export function WheelFace({ names, diameter }: WheelFaceProps): ReactElement {
  const colors = useColors();
  const canSpin = hasEnoughToSpin(names);
  const segmentCount = canSpin ? names.length : PLACEHOLDER_SEGMENT_COUNT;
  const segmentAngle = getSegmentAngle(segmentCount);
  const labels = names.map((name, index): PositionedLabel => ({
    ...createWheelLabel(name, segmentCount),
    color: getSegmentColors(index, segmentCount).label,
    rotationAngle: index * segmentAngle - 90,
  }));

  function getSegmentFill(index: number): string {
    if (index < names.length) {
      return getSegmentColors(index, segmentCount).fill;
    }
    return index % 2 === 0 ? EMPTY_SEGMENT_FILLS.even : EMPTY_SEGMENT_FILLS.odd;
  }

  const dotFill = canSpin ? colors.accent : EMPTY_SEGMENT_FILLS.even;
  return (
    <>
      <WheelCanvas diameter={diameter}>
        <Circle r={WHEEL_RADIUS} fill={colors.wheelRim} />
        {RIM_DOTS.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={2.5} fill={dotFill} />
        ))}
        {Array.from({ length: segmentCount }, (_, index) => (
          <Path
            key={index}
            testID={`segment-${index}`}
            d={createSectorPath(index * segmentAngle, segmentAngle)}
            fill={getSegmentFill(index)}
          />
        ))}
        {labels.map((label, index) => !label.isRightToLeft && <SvgLabel key={index} {...label} />)}
      </WheelCanvas>
      {labels.map(
        (label, index) =>
          label.isRightToLeft && <RightToLeftLabel key={index} {...label} diameter={diameter} />,
      )}
    </>
  );
}

function SvgLabel({ text, fontSize, color, rotationAngle }: PositionedLabel): ReactElement {
  return (
    <SvgText
      x={LABEL_OUTER_RADIUS}
      y={fontSize * BASELINE_OFFSET_EM}
      transform={`rotate(${rotationAngle})`}
      textAnchor="end"
      fontFamily={FONTS.semiBold}
      // On iOS, SVG text selects a font of the family by weight, and the default is Regular.
      fontWeight={Platform.select({ ios: '600' })}
      fontSize={fontSize}
      fill={color}
    >
      {text}
    </SvgText>
  );
}

/** Android's SVG text does not join Arabic letters, so these labels are native text. */
function RightToLeftLabel({
  text,
  fontSize,
  color,
  rotationAngle,
  diameter,
}: PositionedLabel & { diameter: number }): ReactElement {
  const scale = diameter / (2 * WHEEL_RADIUS);
  const positionStyle = {
    paddingLeft: (WHEEL_RADIUS + LABEL_INNER_RADIUS) * scale,
    paddingRight: (WHEEL_RADIUS - LABEL_OUTER_RADIUS) * scale,
    transform: [{ rotate: `${rotationAngle}deg` }],
  };
  return (
    <View style={[styles.labelLayer, positionStyle]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.label, { color, fontSize: fontSize * scale }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  labelLayer: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'center' },
  label: { fontFamily: FONTS.semiBold },
});
