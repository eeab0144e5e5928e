export interface WheelOption {
  readonly value: string;
  readonly label: string;
  readonly color: string;
}

export interface WheelProps {
  readonly label: string;
  readonly options: readonly WheelOption[];
  readonly value: string;
  /** For a wheel on a page that scrolls: a swipe scrolls the page until the wheel has been tapped. */
  readonly needsTap?: boolean;
  readonly onChange: (value: string) => void;
  /** While it is true, `onChange` has yet to tell where the wheel stands. Only iOS has such a time. */
  readonly onTurningChange?: (isTurning: boolean) => void;
}

export const WHEEL_HEIGHT_DP = 120;
