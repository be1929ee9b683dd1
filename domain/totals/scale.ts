/** An axis from `min` to `max` in `sections` steps of a round size. */
export interface Scale {
  min: number;
  max: number;
  step: number;
  sections: number;
}

const ROUND_STEPS = [1, 2, 5, 10];
const MOST_SECTIONS = 6;

/** An axis that holds `low` to `high`, with steps no finer than `finest`. */
export function roundScale(low: number, high: number, finest = 1): Scale {
  const rough = Math.max(finest, (high - low) / MOST_SECTIONS);
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * (ROUND_STEPS.find((round) => round * magnitude >= rough) ?? 10);
  const first = Math.floor(low / step);
  const sections = Math.max(1, Math.ceil(high / step) - first);
  return { min: first * step, max: (first + sections) * step, step, sections };
}
