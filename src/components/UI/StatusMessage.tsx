import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { ButtonRow } from './ButtonRow';
import { Icon, type IconComponent } from './Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { RADII, SPACING } from '../../theme';

export interface StatusContent {
  icon: IconComponent;
  title: string;
  description?: string;
}

interface StatusMessageProps extends StatusContent {
  /** The first action is the primary one. */
  actions?: ButtonAction[];
}

/** An empty or error state that replaces the content, with the ways forward. */
export function StatusMessage({
  icon,
  title,
  description,
  actions = [],
}: StatusMessageProps): ReactElement {
  const colors = useColors();
  const [primaryAction, ...secondaryActions] = actions;
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.badgeBackground }]}>
        <Icon icon={icon} color="badge" size="large" />
      </View>
      <View style={styles.text}>
        <AppText variant="subheading" isCentered>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText color="mutedText" isCentered>
            {description}
          </AppText>
        )}
      </View>
      {primaryAction && <Button {...primaryAction} />}
      {secondaryActions.length > 0 && (
        <ButtonRow>
          {secondaryActions.map(action => (
            <Button key={action.label} variant="outline" {...action} />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  iconCircle: { alignSelf: 'center', padding: SPACING.lg, borderRadius: RADII.pill },
  text: { gap: SPACING.xs, marginBottom: SPACING.xs },
});
