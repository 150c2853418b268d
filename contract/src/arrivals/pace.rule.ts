/** How fast a company's trips go. */
export interface Pace {
  /** Multiplies the planner's estimate of a drive. */
  slowness: number;
  /** What a stop adds to the driving: parking, waiting and unloading. */
  stopSeconds: number;
  /** How far one stop's time commonly strays. */
  straySeconds: number;
  /** The planner's estimate of a usual drive, for a stop that has no pin. */
  legSeconds: number;
}

/** From one note of a trip to the next. */
export interface Stretch {
  /** The planner's estimate of the drive. */
  legSeconds: number;
  seconds: number;
}

export const USUAL_PACE: Pace = {
  slowness: 1.5,
  stopSeconds: 900,
  straySeconds: 720,
  legSeconds: 480,
};

const FEWEST_STRETCHES = 20;

// A shorter stretch is two notes written together, and one with a longer halt holds a rest.
const SHORTEST_SECONDS = 60;
const LONGEST_HALT_SECONDS = 4 * 3600;

const SLOWEST = 4;
const FASTEST = 0.7;
const TELLING_DIFFERENCE_SECONDS = 120;

const ascending = (values: readonly number[]): number[] => [...values].sort((a, b) => a - b);

const quantile = (values: readonly number[], share: number): number =>
  ascending(values)[Math.floor(values.length * share)] as number;

const middleOf = (stretches: readonly Stretch[], field: keyof Stretch): number =>
  quantile(
    stretches.map(stretch => stretch[field]),
    0.5,
  );

/** The slope between the medians of the shortest and the longest third, which a lunch or a queue cannot tilt. */
const slownessOf = (stretches: readonly Stretch[]): number => {
  const byLeg = [...stretches].sort((a, b) => a.legSeconds - b.legSeconds);
  const third = Math.floor(byLeg.length / 3);
  const rise = (field: keyof Stretch): number =>
    middleOf(byLeg.slice(-third), field) - middleOf(byLeg.slice(0, third), field);
  if (rise('legSeconds') < TELLING_DIFFERENCE_SECONDS) return USUAL_PACE.slowness;
  return Math.min(SLOWEST, Math.max(FASTEST, rise('seconds') / rise('legSeconds')));
};

/** Null with too little to learn from. */
export const learnPace = (history: readonly Stretch[]): Pace | null => {
  const stretches = history.filter(
    ({ seconds, legSeconds }) =>
      seconds >= SHORTEST_SECONDS && seconds - legSeconds <= LONGEST_HALT_SECONDS,
  );
  if (stretches.length < FEWEST_STRETCHES) return null;

  const slowness = slownessOf(stretches);
  const halts = ascending(stretches.map(each => each.seconds - each.legSeconds * slowness));
  // Times add up along a trip, so the mean serves better than the median. Its extremes are left out.
  const extremes = Math.ceil(halts.length / 40);
  const common = halts.slice(extremes, -extremes);
  const mean = common.reduce((sum, halt) => sum + halt) / common.length;
  const strays = halts.map(halt => Math.abs(halt - mean));
  return {
    slowness,
    stopSeconds: Math.max(SHORTEST_SECONDS, Math.round(mean)),
    straySeconds: Math.round(quantile(strays, 0.9)),
    legSeconds: middleOf(stretches, 'legSeconds'),
  };
};
