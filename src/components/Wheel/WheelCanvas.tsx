import type { ReactElement, ReactNode } from 'react';
import Svg from 'react-native-svg';

import { WHEEL_RADIUS } from '../../utils/wheel/wheelGeometry';

const VIEW_BOX = [-WHEEL_RADIUS, -WHEEL_RADIUS, 2 * WHEEL_RADIUS, 2 * WHEEL_RADIUS].join(' ');

interface WheelCanvasProps {
  diameter: number;
  children: ReactNode;
}

/** An SVG whose origin is the center of the wheel. */
export function WheelCanvas({ diameter, children }: WheelCanvasProps): ReactElement {
  return (
    <Svg width={diameter} height={diameter} viewBox={VIEW_BOX}>
      {children}
    </Svg>
  );
}
