/** Haulnote's colours by role, for the app, the Tower and documents. */
export const palette = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  well: '#F1F5F9',
  border: '#E2E8F0',
  fieldBorder: '#CBD5E1',
  text: '#0F172A',
  secondary: '#475569',
  muted: '#5B6B82',
  decorative: '#94A3B8',
  action: '#0E7BB0',
  link: '#0B6A99',
  focus: '#1B9BD7',
  onFill: '#FFFFFF',
  backdrop: '#0F172A',
} as const;

/** `solid` carries white text; `ink` is text on `tint`, the page or a card. All reach 4.5:1. */
export const tones = {
  neutral: { solid: '#475569', ink: '#475569', tint: '#F1F5F9', edge: '#E2E8F0' },
  action: { solid: '#0E7BB0', ink: '#0B6A99', tint: '#E8F5FB', edge: '#BAE0F3' },
  done: { solid: '#1F7A38', ink: '#1B6B31', tint: '#ECF8EF', edge: '#BFE5C8' },
  occurrence: { solid: '#C2410C', ink: '#9A3412', tint: '#FFF3E8', edge: '#FED7AA' },
  unsent: { solid: '#B45309', ink: '#92400E', tint: '#FFFBEB', edge: '#FDE68A' },
  failed: { solid: '#DC2626', ink: '#B91C1C', tint: '#FEF2F2', edge: '#FECACA' },
} as const;

export type Tone = keyof typeof tones;
