import { COUNT_STYLE, NAME_STYLE, textWidthOf } from "@outcrop/geology";
import { boxOutline, type Outline } from "./outline";
import { remembered } from "./remembered";

/** A count or a name. */
export interface Caption {
  readonly text: string;
  readonly widthDp: number;
  readonly heightDp: number;
  readonly outline: Outline;
}

const PILL_HEIGHT_DP = 13;
const PILL_PADDING_DP = 3.5;
const NAME_HEIGHT_DP = NAME_STYLE.fontDp + 2 * NAME_STYLE.haloDp;
const LONGEST_NAME = 18;

function captionsOfHeight(heightDp: number) {
  const outlineOf = remembered((widthDp: number) => boxOutline(widthDp + 1, heightDp + 1));
  return (text: string, exactWidthDp: number): Caption => {
    const widthDp = Math.ceil(exactWidthDp);
    return { text, widthDp, heightDp, outline: outlineOf(widthDp) };
  };
}

const pill = captionsOfHeight(PILL_HEIGHT_DP);
const nameplate = captionsOfHeight(NAME_HEIGHT_DP);

export function countCaption(count: number): Caption {
  const text = `+${count}`;
  return pill(text, textWidthOf(text, COUNT_STYLE) + 2 * PILL_PADDING_DP);
}

/** A long name loses its middle, since those of one series differ at the end. */
export function nameCaption(name: string): Caption {
  const letters = Array.from(name.replace(/\s+/g, " "));
  if (letters.length > LONGEST_NAME)
    letters.splice(LONGEST_NAME / 2, letters.length - LONGEST_NAME + 1, "…");
  const text = letters.join("");
  return nameplate(text, textWidthOf(text, NAME_STYLE) + 2 * NAME_STYLE.haloDp);
}
