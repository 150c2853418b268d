import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  colour?: string;
  centred?: boolean;
}

export const Text = ({
  variant = 'body',
  colour,
  centred,
  style,
  ...rest
}: TextProps): ReactNode => (
  <NativeText
    maxFontSizeMultiplier={2}
    style={[
      typography[variant],
      colour !== undefined && { color: colour },
      centred && styles.centred,
      style,
    ]}
    {...rest}
  />
);

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
