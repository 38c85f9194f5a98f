import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme';
import { Card } from './Card';

/** Stacks rows with a divider between them. */
export function RowList({ children }: PropsWithChildren): ReactElement {
  return (
    <View>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </View>
  );
}

export function RowListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card style={styles.card}>
      <RowList>{children}</RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  divider: { borderTopColor: colors.border, borderTopWidth: 1 },
});
