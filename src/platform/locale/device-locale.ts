export interface DeviceLocale {
  /** BCP 47. It decides how numbers and dates are written. */
  readonly tag: string;
  /** The languages that the owner reads, the preferred one first. */
  readonly languages: readonly string[];
  readonly region: string | null;
  /** 0 is Sunday. */
  readonly firstWeekday: number;
}
