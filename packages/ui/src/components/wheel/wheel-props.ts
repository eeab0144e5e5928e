export interface WheelOption {
  readonly value: string;
  readonly label: string;
  readonly color: string;
}

export interface WheelProps {
  readonly label: string;
  readonly options: readonly WheelOption[];
  readonly value: string;
  readonly onChange: (value: string) => void;
}

export const WHEEL_HEIGHT_DP = 120;
