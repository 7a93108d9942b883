import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { type ColorToken, ICON_SIZES } from '../../theme';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorToken;
  size?: keyof typeof ICON_SIZES;
}

/** Decorative: the surrounding control carries the label. */
export const Icon = memo(function DecorativeIcon({
  icon: Glyph,
  color = 'text',
  size = 'medium',
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={ICON_SIZES[size]} />
    </View>
  );
});
