import type { ColorName } from '../../theme/palette';

export interface ChartSeries {
  label: string;
  color: ColorName;
}

export interface ChartBar {
  key: string;
  /** Under the bar, such as `Jan`. */
  label: string;
  /** Above the exact values, such as `January 2027`. */
  title: string;
  /** One value per series. */
  values: number[];
  /** Follows the title above the exact values. */
  note?: string;
}
