const TARGET_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5, 10];
const CORNER_RADIUS = 6;
const COMPACT_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
];

export interface Scale {
  /** Round values in ascending order. They include 0 and enclose every stack. */
  ticks: number[];
  /** Distance of `value` from the top of the plot. */
  getOffset(value: number): number;
}

/** One series' part of a bar, in value units. `start` is the end nearer to 0. */
export interface Segment {
  start: number;
  end: number;
}

/** Stacks positive values upwards from 0 and negative values downwards. */
export function stackValues(values: number[]): Segment[] {
  return values.map((value, index) => {
    const start = values
      .slice(0, index)
      .filter(earlierValue => Math.sign(earlierValue) === Math.sign(value))
      .reduce((sum, earlierValue) => sum + earlierValue, 0);
    return { start, end: start + value };
  });
}

/** Side by side, every value starts at 0. */
export function arrangeValues(values: number[], isGrouped: boolean): Segment[] {
  return isGrouped ? values.map(end => ({ start: 0, end })) : stackValues(values);
}

export function createScale(values: number[], plotHeight: number): Scale {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(minimum < 0 ? 0 : 1, ...values);
  const roughStep = (maximum - minimum) / TARGET_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (STEP_FACTORS.find(factor => factor * magnitude >= roughStep) ?? 10);
  const firstIndex = Math.floor(minimum / step);
  const lastIndex = Math.ceil(maximum / step);
  return {
    ticks: Array.from(
      { length: lastIndex - firstIndex + 1 },
      (_value, index) => (firstIndex + index) * step,
    ),
    getOffset: value => ((lastIndex - value / step) / (lastIndex - firstIndex)) * plotHeight,
  };
}

/** An SVG rectangle from offset `start` to `end`, with the corners at `end` optionally rounded. */
export function buildSegmentPath({ start, end }: Segment, width: number, isOuter: boolean): string {
  const radius = isOuter ? Math.min(CORNER_RADIUS, width / 2, Math.abs(end - start)) : 0;
  const curveStart = end + Math.sign(start - end) * radius;
  return [
    `M0 ${start}V${curveStart}`,
    `Q0 ${end} ${radius} ${end}H${width - radius}`,
    `Q${width} ${end} ${width} ${curveStart}V${start}Z`,
  ].join('');
}

/** `62k`, `1.2M`. Hermes does not support `notation: 'compact'` on every platform. */
export function formatCompactNumber(value: number): string {
  const unit = COMPACT_UNITS.find(({ size }) => Math.abs(value) >= size);
  const scaledValue = value / (unit?.size ?? 1);
  const maximumFractionDigits = Math.abs(scaledValue) < 10 ? 1 : 0;
  return `${scaledValue.toLocaleString(undefined, { maximumFractionDigits })}${unit?.suffix ?? ''}`;
}
