import type { Severity } from '@haulnote/contract/deviations/deviation.schema';
import type { Tone } from '../../shared/theme';

export const SEVERITY_TONES: Record<Severity, Tone> = {
  urgent: 'failed',
  high: 'occurrence',
  normal: 'action',
  low: 'neutral',
};
