export interface Clock {
  getNowMs(): number;
  /** Returns an IANA time zone name. */
  getTimeZone(): string;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
