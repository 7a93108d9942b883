import type { ReactElement } from 'react';
import SkeletonPlaceholder from 'react-native-skeleton-placeholder';

import type { SkeletonProps } from '../PlatformComponents';

const SHIMMER_DURATION_MS = 1200;

export function Skeleton({
  children,
  color,
  highlightColor,
  isAnimated,
}: SkeletonProps): ReactElement {
  return (
    <SkeletonPlaceholder
      backgroundColor={color}
      highlightColor={highlightColor}
      speed={isAnimated ? SHIMMER_DURATION_MS : 0}
    >
      {children}
    </SkeletonPlaceholder>
  );
}
