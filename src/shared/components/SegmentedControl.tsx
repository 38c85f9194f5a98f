import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, touchTargets } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.row}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[
            styles.segment,
            option.value === value && styles.selectedSegment,
          ]}
        >
          {option.value === value && <Icon name="check" size={16} />}
          <AppText
            variant="smallStrong"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  segment: {
    flex: 1,
    minHeight: touchTargets.regular,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.raised,
    borderColor: colors.outline,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  selectedSegment: {
    backgroundColor: colors.accentFill,
    borderColor: colors.accentFill,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
