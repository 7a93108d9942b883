import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
} from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { RADII, SPACING, TEXT_STYLES } from '../../theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  /** Leaves `label` to screen readers. */
  isLabelHidden?: boolean;
  icon?: IconComponent;
  errorMessage?: string;
  /** A control inside the field, after the text. */
  accessory?: ReactNode;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  errorMessage,
  accessory,
  inputStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="captionMedium" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.box,
          icon && styles.boxWithIcon,
          { backgroundColor: colors.field, borderColor: colors.border },
          isFocused && { borderColor: colors.badge },
          errorMessage !== undefined && { borderColor: colors.linkText },
        ]}
      >
        {icon && <Icon icon={icon} color="mutedText" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.linkText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            inputStyle,
          ]}
          {...inputProps}
        />
        {accessory}
      </View>
      {errorMessage !== undefined && (
        <AppText variant="captionMedium" color="linkText">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADII.control },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    // No lineHeight: on iOS it moves a single line off center.
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
  },
  boxWithIcon: { paddingLeft: SPACING.lg },
  inputAfterIcon: { paddingLeft: SPACING.md },
  multiline: { minHeight: 112, maxHeight: 200, textAlignVertical: 'top' },
});
