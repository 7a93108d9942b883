import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, SPACING } from '../../theme';
import { AppText } from '../UI/AppText';
import { Icon, type IconComponent } from '../UI/Icon';

interface IconLineProps {
  icon: IconComponent;
  text: string;
  color?: ColorToken;
}

export function IconLine({ icon, text, color = 'mutedText' }: IconLineProps): ReactElement {
  return (
    <View style={styles.line}>
      <Icon icon={icon} color={color} />
      <AppText
        variant={color === 'mutedText' ? 'body' : 'bodyMedium'}
        color={color}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
