// Less than this may be the request's own time on a slow link.
const LEAST_SKEW_SECONDS = 60;
const LARGEST_SKEW_SECONDS = 100 * 365 * 86_400;

/** Without it, a phone whose clock is behind would seem silent for its whole trip. */
export const skewSecondsOf = (phoneTime: unknown, now: number): number => {
  const seconds = Math.round((Date.parse(String(phoneTime)) - now) / 1000);
  const size = Math.abs(seconds);
  return size > LEAST_SKEW_SECONDS && size < LARGEST_SKEW_SECONDS ? seconds : 0;
};
