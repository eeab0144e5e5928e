/*
 * The form's sizes. They follow from the window alone, so that no message, and no change of type,
 * moves a key from under the finger.
 */
const TWO_COLUMNS_FROM_DP = 480;
const TIME_BESIDE_NAME_FROM_DP = 560;
const MARGINS_DP = 32;
/** The least that a type's symbol and name need. */
const TYPE_DP = 54;
/** The header, the rows of one control each, one message and Save. */
const FIXED_ROWS_DP = 420;
const ANGLES_DP = { least: 276, most: 440 };
const WHEELS_DP = { least: 144, most: 220 };

export interface FormLayout {
  readonly isWide: boolean;
  readonly hasTimeBesideName: boolean;
  readonly typesPerRow: number;
  /** The height of the rose's card and of the keypad beside it. */
  readonly anglesDp: number;
  readonly wheelsDp: number;
  readonly widestRoseDp: number;
}

function within(lengthDp: number, { least, most }: typeof ANGLES_DP): number {
  return Math.round(Math.max(least, Math.min(most, lengthDp)));
}

export function formLayoutOf(widthDp: number, heightDp: number): FormLayout {
  const isWide = widthDp >= TWO_COLUMNS_FROM_DP;
  const innerDp = widthDp - MARGINS_DP;
  const anglesDp = within(heightDp - FIXED_ROWS_DP - WHEELS_DP.least, ANGLES_DP);
  return {
    isWide,
    hasTimeBesideName: widthDp >= TIME_BESIDE_NAME_FROM_DP,
    typesPerRow: isWide ? Math.floor(innerDp / TYPE_DP) : 5,
    anglesDp,
    wheelsDp: within(heightDp - FIXED_ROWS_DP - anglesDp, WHEELS_DP),
    widestRoseDp: Math.round(innerDp * 0.42),
  };
}
