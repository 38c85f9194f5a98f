import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Platform,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { colors, radii, spacing, touchTargets } from '../constants/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface SelectFieldProps<Value extends string> {
  /** The accessibility label, and the title of the open picker. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** `field` belongs in a form, `button` in a header or toolbar. */
  variant?: 'field' | 'button';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Opens the platform's picker: a dialog on Android, and on iOS the wheel in a sheet. */
export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'field',
  isDisabled = false,
  style,
}: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  // The wheel stops on other values on its way, so only Done applies one. Null while it is closed.
  const [wheelValue, setWheelValue] = useState<Value | null>(null);
  const valueLabel = options.find(option => option.value === value)?.label;
  const containerStyle = [styles.container, styles[variant], style];

  const content = (
    <>
      <AppText
        aria-hidden
        variant={variant === 'field' ? 'body' : 'smallStrong'}
        numberOfLines={1}
        style={styles.valueLabel}
      >
        {valueLabel}
      </AppText>
      <Icon name="menu-down" />
    </>
  );

  const pickerProps = {
    accessibilityLabel: label,
    children: options.map(option => (
      <Picker.Item key={option.value} color={colors.text} {...option} />
    )),
  };

  function openSheet(): void {
    Keyboard.dismiss();
    setWheelValue(value);
  }

  function applyValue(selectedValue: Value): void {
    setWheelValue(null);
    if (selectedValue !== value) {
      onChange(selectedValue);
    }
  }

  if (Platform.OS === 'ios') {
    return (
      <>
        <Touchable
          role="combobox"
          aria-label={label}
          aria-valuetext={valueLabel}
          aria-expanded={wheelValue !== null}
          disabled={isDisabled}
          onPress={openSheet}
          style={containerStyle}
        >
          {content}
        </Touchable>
        {wheelValue !== null && (
          <Sheet
            title={label}
            onClose={() => setWheelValue(null)}
            footer={
              <Button
                label={t('common.done')}
                variant="primary"
                onPress={() => applyValue(wheelValue)}
              />
            }
          >
            <Picker
              {...pickerProps}
              selectedValue={wheelValue}
              onValueChange={selectedValue => setWheelValue(selectedValue)}
            />
          </Sheet>
        )}
      </>
    );
  }

  return (
    <View style={containerStyle}>
      {content}
      {/* The closed spinner cannot be styled, so it lies transparent over `content`. */}
      <View style={StyleSheet.absoluteFill}>
        <Picker
          {...pickerProps}
          selectedValue={value}
          onValueChange={applyValue}
          prompt={label}
          enabled={!isDisabled}
          dropdownIconColor={colors.transparent}
          style={styles.spinner}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderColor: colors.outline,
    borderWidth: 1,
    overflow: 'hidden',
  },
  field: {
    minHeight: touchTargets.vehicleControl,
    backgroundColor: colors.card,
    borderRadius: radii.field,
  },
  button: {
    minHeight: touchTargets.regular,
    backgroundColor: colors.raised,
    borderRadius: radii.card,
  },
  valueLabel: { flexGrow: 1, flexShrink: 1 },
  spinner: {
    flex: 1,
    color: colors.transparent,
    backgroundColor: colors.transparent,
    borderWidth: 0,
  },
});
