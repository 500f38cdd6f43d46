import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_SIZE } from '@/theme';
import { MapLabel } from './Dot';

/** What to do next, between the buttons at the map's top. */
export function MapHint({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.hint}>
      <MapLabel text={text} testID="map-hint" />
    </View>
  );
}

const side = TOUCH_SIZE + SPACE.xs;

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: 6, left: side, right: side, alignItems: 'center', pointerEvents: 'none' },
});
