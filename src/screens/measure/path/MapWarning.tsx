import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Directed } from '@/components/Directed';
import { SPACE, TOUCH_SIZE } from '@/theme';

/** A warning over the map. In the panel it would resize the map, and move the ground between two taps. */
export function MapWarning({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.place}>
      <Directed>
        <Banner tone="error" text={text} testID="map-warning" />
      </Directed>
    </View>
  );
}

const side = TOUCH_SIZE + SPACE.xs;

const styles = StyleSheet.create({
  place: { position: 'absolute', top: 6, left: side, right: side, pointerEvents: 'none' },
});
