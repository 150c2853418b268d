import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { typography } from '../theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  colour?: string;
  centred?: boolean;
}

// Large text grows less, as the systems' own does, so that an amount still fits a small phone's line.
const LARGEST_SIZE = 32;

export const Text = ({
  variant = 'body',
  colour,
  centred,
  style,
  ...rest
}: TextProps): ReactNode => (
  <NativeText
    maxFontSizeMultiplier={Math.min(2, LARGEST_SIZE / typography[variant].fontSize)}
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
