import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { TouchTarget } from './TouchTarget';
import type { ColorToken } from '../../theme';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  size?: 'medium' | 'large';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  size = 'large',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <TouchTarget aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon icon={icon} color={color} size={size} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
