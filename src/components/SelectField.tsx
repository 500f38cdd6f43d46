import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme';
import { Chips, type Choice } from './Chips';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useInputStyles } from './TextField';
import { Touchable } from './Touchable';

/** A sheet of options that closes on a choice. */
export function ChoiceSheet<Value extends string>({
  visible,
  onClose,
  ...choice
}: Choice<Value> & { visible: boolean; onClose(): void }): ReactNode {
  return (
    <Sheet title={choice.label} visible={visible} onClose={onClose}>
      <Chips
        {...choice}
        hideLabel
        onChange={(option) => {
          onClose();
          choice.onChange(option);
        }}
      />
    </Sheet>
  );
}

/** A box that shows the choice and opens the options in a sheet. */
export function SelectField<Value extends string>(choice: Choice<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const input = useInputStyles();
  const chosen = choice.nameOf(choice.value);
  return (
    <View style={input.field}>
      <Text tone="muted">{choice.label}</Text>
      <Touchable
        aria-label={`${choice.label}: ${chosen}`}
        style={[input.box, styles.box]}
        onPress={() => setOpen(true)}
        testID={choice.testID}
      >
        <Text size="control" style={styles.value}>
          {chosen}
        </Text>
        <Icon name="chevron-down" size={12} tone="muted" />
      </Touchable>
      <ChoiceSheet {...choice} visible={open} onClose={() => setOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  value: { flex: 1 },
});
