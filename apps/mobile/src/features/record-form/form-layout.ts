/*
 * The form's sizes. They follow from the window and the number of types alone, so that no message,
 * and no change of type, moves a key from under the finger.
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
/** Above the angles: the header, the name and a row of types, and each further row of types. */
const TOP_ROWS_DP = 172;
const TYPE_ROW_DP = 66;
/** In one column the rose's card stands above the keypad, and a short phone has less room for it. */
const SHORT_BELOW_DP = 800;
const ROSE_CARD_PADDING_DP = 16;
/** Save, with the position's inputs above it and the reason for them. */
const PLACE_BAR_DP = { wide: 184, narrow: 232 };

export interface FormLayout {
  readonly isWide: boolean;
  readonly hasTimeBesideName: boolean;
  readonly typesPerRow: number;
  /** The height of the rose's card and of the keypad beside it. */
  readonly anglesDp: number;
  readonly wheelsDp: number;
  readonly widestRoseDp: number;
  /** Whether the position's inputs can stand above Save and leave the keypad whole. */
  readonly hasRoomForPlace: boolean;
}

function within(lengthDp: number, { least, most }: typeof ANGLES_DP): number {
  return Math.round(Math.max(least, Math.min(most, lengthDp)));
}

export function formLayoutOf(widthDp: number, heightDp: number, typeCount: number): FormLayout {
  const isWide = widthDp >= TWO_COLUMNS_FROM_DP;
  const innerDp = widthDp - MARGINS_DP;
  const anglesDp = within(heightDp - FIXED_ROWS_DP - WHEELS_DP.least, ANGLES_DP);
  const typesPerRow = isWide ? Math.floor(innerDp / TYPE_DP) : 5;
  const narrowRoseDp = heightDp < SHORT_BELOW_DP && typeCount > typesPerRow ? 84 : 116;
  const anglesTopDp = TOP_ROWS_DP + TYPE_ROW_DP * (Math.ceil(typeCount / typesPerRow) - 1);
  const neededDp = isWide
    ? anglesDp + PLACE_BAR_DP.wide
    : narrowRoseDp + ROSE_CARD_PADDING_DP + ANGLES_DP.least + PLACE_BAR_DP.narrow;
  return {
    isWide,
    hasTimeBesideName: widthDp >= TIME_BESIDE_NAME_FROM_DP,
    typesPerRow,
    anglesDp,
    wheelsDp: within(heightDp - FIXED_ROWS_DP - anglesDp, WHEELS_DP),
    widestRoseDp: isWide ? Math.round(innerDp * 0.42) : narrowRoseDp,
    hasRoomForPlace: anglesTopDp + neededDp <= heightDp,
  };
}
