export interface DateTimeProps {
  readonly label: string;
  /** A clock's reading, `2027-06-14T09:05:00`, in no zone. */
  readonly clock: string | undefined;
  /** The reading in words, for where the system's control does not show it. */
  readonly text: string;
  /** Gets the new reading, as `Date.UTC` would give it. */
  readonly onChange: (clockMs: number) => void;
}
