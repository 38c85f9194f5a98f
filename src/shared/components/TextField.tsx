import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  radii,
  spacing,
  textStyles,
  touchTargets,
} from '../constants/theme';
import { AppText } from './AppText';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, where the surroundings already name the field. */
  isLabelHidden?: boolean;
  errorMessage?: string;
  /** Shown inside the field at its trailing edge, such as an `IconButton`. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  accessory,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <View
        style={[
          styles.field,
          errorMessage !== undefined && styles.invalidField,
        ]}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.mutedText}
          selectionColor={colors.accentText}
          style={styles.input}
          {...inputProps}
        />
        {accessory}
      </View>
      {errorMessage !== undefined && (
        <View accessible role="alert" aria-live="polite">
          <AppText variant="small" color={colors.errorText}>
            {errorMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  invalidField: { borderColor: colors.errorText },
  input: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    // The border makes up the other 2 dp, so that a field is as high as a button.
    minHeight: touchTargets.vehicleControl - 2,
    padding: spacing.md,
    color: colors.text,
  },
});
