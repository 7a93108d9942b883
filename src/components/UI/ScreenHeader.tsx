import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon, type IconComponent } from './Icon';
import { IconButton } from './IconButton';
import { TouchTarget } from './TouchTarget';
import { MAX_BAR_FONT_SCALE, SPACING } from '../../theme';

interface HeaderBarProps {
  children: ReactNode;
}

export interface HeaderAction extends ButtonAction {
  icon?: IconComponent;
  /** By default, only an action without an icon shows its label. */
  isLabelShown?: boolean;
}

interface ScreenHeaderProps {
  title: string;
  actions?: HeaderAction[];
}

export function HeaderBar({ children }: HeaderBarProps): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

export function ScreenHeader({ title, actions = [] }: ScreenHeaderProps): ReactElement {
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
      {actions.map(action => (
        <HeaderButton key={action.label} {...action} />
      ))}
    </HeaderBar>
  );
}

function HeaderButton({ label, icon, isLabelShown, onPress }: HeaderAction): ReactElement {
  if (icon && !isLabelShown) {
    return <IconButton icon={icon} label={label} onPress={onPress} />;
  }
  return (
    <TouchTarget aria-label={label} onPress={onPress} style={styles.textAction}>
      {icon && <Icon icon={icon} color="linkText" />}
      <AppText variant="bodyMedium" color="linkText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </TouchTarget>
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
  textAction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
  },
});
