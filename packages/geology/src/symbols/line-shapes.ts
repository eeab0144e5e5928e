/* Each line is drawn plunging north from its position, so it is turned clockwise by its trend. */
import { dot, fill, flipped, line, type Ink } from "./ink";
import { FINE_PEN_DP, PEN_DP, type Shapes } from "./plane-shapes";

const ARROW_DP = 23;
const HALF_ARROW_DP = 17;

const solidHead = (tipDp: number) => [
  line(FINE_PEN_DP, [0, 0], [0, 8 - tipDp]),
  fill([0, -tipDp - 1], [4.2, 9 - tipDp], [-4.2, 9 - tipDp]),
];

const openHead = (tipDp: number, widthDp = FINE_PEN_DP) =>
  line(widthDp, [-3.6, 5.5 - tipDp], [0, -tipDp], [3.6, 5.5 - tipDp]);

const doubleHead = (tipDp: number) => [
  line(FINE_PEN_DP, [0, 0], [0, -tipDp]),
  openHead(tipDp),
  openHead(tipDp - 6),
];

const saltire = (armDp: number, widthDp: number) => [
  line(widthDp, [-armDp, -armDp], [armDp, armDp]),
  line(widthDp, [-armDp, armDp], [armDp, -armDp]),
];

function arrows(arrow: (tipDp: number) => Ink[], endOn: Ink[]): Shapes {
  return {
    inclined: () => [dot(2.4), ...arrow(ARROW_DP)],
    horizontal: () => [dot(2.4), ...arrow(HALF_ARROW_DP), ...flipped(arrow(HALF_ARROW_DP), 1, -1)],
    vertical: () => endOn,
    unmeasured: () => saltire(4.5, PEN_DP),
  };
}

export const LINE_SHAPES = {
  lineation: arrows(solidHead, [dot(3.6)]),
  hinge: arrows(doubleHead, [dot(3.6), ...saltire(5.5, FINE_PEN_DP)]),
};

export function slipArrow(lengthDp: number): Ink[] {
  return [line(1.4, [0, 0], [0, -lengthDp]), openHead(lengthDp, 1.4)];
}
