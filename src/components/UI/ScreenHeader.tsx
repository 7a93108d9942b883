import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import type { IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { TouchTarget } from './TouchTarget';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme';

interface HeaderBarProps {
  children: ReactNode;
}

interface ScreenHeaderProps {
  title: string;
  /** Shown as its icon if it has one, and as its label otherwise. */
  action?: ButtonAction & { icon?: IconComponent };
}

export function HeaderBar({ children }: HeaderBarProps): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      <AppText
        role="heading"
        variant="screenTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {action?.icon && <IconButton {...action} icon={action.icon} />}
      {action && !action.icon && (
        <TouchTarget aria-label={action.label} onPress={action.onPress} style={styles.textAction}>
          <AppText variant="bodyMedium" color="linkText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {action.label}
          </AppText>
        </TouchTarget>
      )}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
  textAction: { paddingHorizontal: SPACING.md },
});
