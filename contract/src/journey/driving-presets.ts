import type { DrivingRules } from '../auth/auth.schema';

/** `break` limits the driving between two breaks; the others hold between two daily rests. */
export const LIMIT_RULES = ['break', 'daily_driving', 'daily_work', 'duty_window'] as const;
export type LimitRule = (typeof LIMIT_RULES)[number];

/** All figures are minutes. */
export interface DrivingPreset {
  limits: { rule: LimitRule; limitMinutes: number }[];
  fullBreak: number;
  /** How long the next pause must last, after one that was too short. */
  owedAfter(owed: number, taken: number): number;
  /** Whether work away from the wheel counts towards a break. */
  isWorkABreak: boolean;
  dailyRest: number;
}

export const DRIVING_PRESETS: Record<DrivingRules, DrivingPreset | null> = {
  // Lei 13.103
  brazil: {
    limits: [
      { rule: 'break', limitMinutes: 330 },
      { rule: 'daily_work', limitMinutes: 600 },
    ],
    fullBreak: 30,
    owedAfter: (owed, taken) => owed - taken,
    isWorkABreak: false,
    dailyRest: 660,
  },
  // Regulation 561/2006
  eu: {
    limits: [
      { rule: 'break', limitMinutes: 270 },
      { rule: 'daily_driving', limitMinutes: 540 },
    ],
    fullBreak: 45,
    owedAfter: (owed, taken) => (taken >= 15 ? 30 : owed),
    isWorkABreak: false,
    dailyRest: 660,
  },
  // Hours of service for property carriers
  us: {
    limits: [
      { rule: 'break', limitMinutes: 480 },
      { rule: 'daily_driving', limitMinutes: 660 },
      { rule: 'duty_window', limitMinutes: 840 },
    ],
    fullBreak: 30,
    owedAfter: owed => owed,
    isWorkABreak: true,
    dailyRest: 600,
  },
  none: null,
};
