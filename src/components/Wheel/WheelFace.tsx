import { type ReactElement, useMemo } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { Circle, Path } from 'react-native-svg';

import { SegmentLabel } from './SegmentLabel';
import { WheelCanvas } from './WheelCanvas';
import { useColors } from '../../hooks/useColors';
import { EMPTY_SEGMENT_FILLS } from '../../theme';
import type { EntryState } from '../../utils/wheel/eligibility';
import { createLabelLayout } from '../../utils/wheel/labelLayout';
import { getSegmentColors } from '../../utils/wheel/segmentColors';
import {
  createSectorPath,
  getPointAtAngle,
  getSegmentAngle,
  SEGMENT_RADIUS,
  WHEEL_RADIUS,
} from '../../utils/wheel/wheelGeometry';

/** A wheel that cannot spin is filled up to this count with blank segments. */
const PLACEHOLDER_SEGMENT_COUNT = 8;
const RIM_DOT_COUNT = 24;
const RIM_DOTS = Array.from({ length: RIM_DOT_COUNT }, (_, index) =>
  getPointAtAngle((index + 0.5) * (360 / RIM_DOT_COUNT), (SEGMENT_RADIUS + WHEEL_RADIUS) / 2),
);

interface WheelFaceProps {
  entryStates: EntryState[];
  canSpin: boolean;
  diameter: number;
  rotationAngle: SharedValue<number>;
}

/** Its parent must center it, since the labels are positioned from the center. */
export function WheelFace({
  entryStates,
  canSpin,
  diameter,
  rotationAngle,
}: WheelFaceProps): ReactElement {
  const colors = useColors();
  const segmentCount = canSpin ? entryStates.length : PLACEHOLDER_SEGMENT_COUNT;
  const segmentAngle = getSegmentAngle(segmentCount);
  const labelLayout = useMemo(
    () => createLabelLayout(segmentCount, diameter),
    [segmentCount, diameter],
  );

  function getSegmentFill(index: number): string {
    if (index < entryStates.length) {
      return getSegmentColors(index, segmentCount).fill;
    }
    return index % 2 === 0 ? EMPTY_SEGMENT_FILLS.even : EMPTY_SEGMENT_FILLS.odd;
  }

  return (
    <>
      <WheelCanvas diameter={diameter}>
        <Circle r={WHEEL_RADIUS} fill={colors.wheelRim} />
        {RIM_DOTS.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={2.5} fill={colors.accent} />
        ))}
        {Array.from({ length: segmentCount }, (_, index) => (
          <Path
            key={index}
            testID={`segment-${index}`}
            d={createSectorPath(index * segmentAngle, segmentAngle)}
            fill={getSegmentFill(index)}
          />
        ))}
      </WheelCanvas>
      {entryStates.map((entryState, index) => (
        <SegmentLabel
          key={index}
          entryState={entryState}
          centerAngle={index * segmentAngle}
          color={getSegmentColors(index, segmentCount).label}
          layout={labelLayout}
          rotationAngle={rotationAngle}
        />
      ))}
    </>
  );
}
