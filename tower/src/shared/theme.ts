import { palette, tones } from '@haulnote/presentation/look/palette';
import {
  Anchor,
  Card,
  Checkbox,
  createTheme,
  Input,
  InputWrapper,
  Modal,
  Table,
  Text,
  type CSSVariablesResolver,
  type MantineColorsTuple,
} from '@mantine/core';
import { matchingOptions } from './ui/matching-options.util';

export { statusTones } from '@haulnote/presentation/look/state-tones';
export { palette, tones, type Tone } from '@haulnote/presentation/look/palette';

// Every tone is a Mantine colour too: `color="failed"`, `c="done.8"`.
const colors = Object.fromEntries(
  Object.entries(tones).map(([name, { tint, edge, solid, ink }]): [string, MantineColorsTuple] => [
    name,
    [tint, tint, tint, edge, solid, solid, solid, ink, ink, ink],
  ]),
);

export const theme = createTheme({
  colors,
  primaryColor: 'action',
  black: palette.text,
  defaultRadius: 'md',
  radius: { md: '10px', lg: '14px' },
  respectReducedMotion: true,
  headings: {
    fontWeight: '800',
    sizes: {
      h1: { fontSize: '22px' },
      h2: { fontSize: '16px' },
      h3: { fontSize: '15px', fontWeight: '700' },
    },
  },
  components: {
    Anchor: Anchor.extend({ defaultProps: { c: palette.link, fw: 600, size: 'sm' } }),
    Card: Card.extend({ defaultProps: { withBorder: true, radius: 'lg', padding: 'md' } }),
    // With the default radius, a checkbox would pass for a radio button.
    Checkbox: Checkbox.extend({ defaultProps: { radius: 'sm' } }),
    // In red, the placeholder of an empty field would pass for a wrong value.
    Input: Input.extend({ styles: { wrapper: { '--input-placeholder-color': palette.muted } } }),
    InputWrapper: InputWrapper.extend({
      defaultProps: { inputWrapperOrder: ['label', 'input', 'description', 'error'] },
      styles: { label: { color: palette.secondary, fontSize: 13, fontWeight: 600 } },
    }),
    Modal: Modal.extend({
      defaultProps: { radius: 'lg', padding: 'lg' },
      styles: { title: { fontSize: 18, fontWeight: 800 } },
    }),
    Select: { defaultProps: { filter: matchingOptions } },
    Table: Table.extend({
      defaultProps: { verticalSpacing: 'xs', horizontalSpacing: 'md' },
      styles: {
        th: { color: palette.muted, fontSize: 12, letterSpacing: 0.4, textTransform: 'uppercase' },
      },
    }),
    Text: Text.extend({ defaultProps: { size: 'sm' } }),
  },
});

export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  dark: {},
  light: {
    '--mantine-color-dimmed': palette.muted,
    '--mantine-color-placeholder': palette.muted,
    '--mantine-color-error': tones.failed.ink,
    '--mantine-color-gray-0': palette.page,
    '--mantine-color-gray-1': palette.well,
    '--mantine-color-gray-3': palette.border,
    '--mantine-color-gray-4': palette.fieldBorder,
    '--mantine-color-gray-6': palette.muted,
  },
});
