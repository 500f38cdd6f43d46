import { useContext, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, useColors } from '@/theme';
import { FontContext } from '@/theme/fonts';

export type Tone = 'text' | 'muted' | 'accentText' | 'onAccent' | 'success' | 'error';

interface Props extends TextProps {
  size?: keyof typeof TYPE;
  tone?: Tone;
  /** Titles and larger are always bold. */
  bold?: boolean;
  centred?: boolean;
  /** For formulas and coordinates, which read left to right in every language. */
  ltr?: boolean;
}

export function Text({ size = 'body', tone = 'text', bold, centred, ltr, style, ...props }: Props): ReactNode {
  const families = useContext(FontContext);
  const fontSize = TYPE[size];
  const font = {
    fontSize,
    color: useColors()[tone],
    fontFamily: bold || fontSize >= TYPE.title ? families.bold : families.regular,
  };
  return <NativeText style={[styles.text, font, centred && styles.centred, ltr && styles.ltr, style]} {...props} />;
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
  centred: { textAlign: 'center' },
  ltr: { writingDirection: 'ltr' },
});
