import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/theme';

const NARROWEST_BUTTON = 140;

/** Buttons side by side, which stack when the text is large. */
export function ButtonGrid({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = NARROWEST_BUTTON * useWindowDimensions().fontScale;
  return (
    <View style={styles.grid}>
      {Children.map(children, (button) => button && <View style={[styles.cell, { flexBasis }]}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  cell: { flexGrow: 1, flexShrink: 1 },
});
