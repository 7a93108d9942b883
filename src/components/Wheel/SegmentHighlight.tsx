import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { WheelCanvas } from './WheelCanvas';
import { useColors } from '../../hooks/useColors';
import { createSectorPath, getSegmentAngle } from '../../utils/wheel/wheelGeometry';

interface SegmentHighlightProps {
  index: number;
  segmentCount: number;
  diameter: number;
}

/** Outlines one segment and dims all others. */
export function SegmentHighlight({
  index,
  segmentCount,
  diameter,
}: SegmentHighlightProps): ReactElement {
  const colors = useColors();
  const segmentAngle = getSegmentAngle(segmentCount);
  const centerAngle = index * segmentAngle;
  return (
    <WheelCanvas diameter={diameter}>
      <Path
        d={createSectorPath(centerAngle + 180, 360 - segmentAngle)}
        fill={colors.wheelRim}
        fillOpacity={0.7}
      />
      <Path
        d={createSectorPath(centerAngle, segmentAngle)}
        fill="none"
        stroke={colors.wheelHub}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </WheelCanvas>
  );
}
