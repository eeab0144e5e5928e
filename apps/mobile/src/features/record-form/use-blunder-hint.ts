import { describeType, wrapAzimuth, type Plane } from "@outcrop/geology";
import { blunderTurnOf, neighboursOf } from "@outcrop/geology/blunders";
import { gridCellsAround } from "@outcrop/geology/nearby";
import { useEffect, useState } from "react";
import { useOpenArea } from "../../state/open-area-context";
import { trueMeasurement, validMeasurement } from "./reading";
import { useDraft, useDraftType, useFormPlace } from "./use-form";

const TYPING_PAUSE_MS = 700;

interface Finding {
  readonly plane: Partial<Plane>;
  readonly turnDeg?: number;
}

/** The direction that the beds nearby suggest, in the user's own north. They are looked for once typing pauses. */
export function useBlunderHint(): { turnDeg: number; directionDeg: number } | undefined {
  const { data } = useOpenArea();
  const type = useDraftType();
  const place = useFormPlace();
  const typedDeg = useDraft((draft) => validMeasurement(draft).dipDirection);
  const plane = useDraft((draft) => {
    const { dipAmount, dipDirection } = trueMeasurement(draft);
    return { dipAmount, dipDirection, recordId: draft.recordId, typeId: draft.typeId };
  });
  const isBedding = describeType(type).symbol === "bedding";
  const [finding, setFinding] = useState<Finding>();

  useEffect(() => {
    const { dipAmount, dipDirection, recordId, typeId } = plane;
    if (!isBedding || !place || dipAmount === undefined || dipDirection === undefined) return;
    const timer = setTimeout(() => {
      const { recordsByCell } = data.getState();
      const nearby = gridCellsAround(place)
        .flatMap((cell) => recordsByCell.get(cell))
        .filter((record) => record.typeId === typeId && record.id !== recordId);
      const beds = neighboursOf(place, nearby);
      setFinding({ plane, turnDeg: blunderTurnOf({ dipAmount, dipDirection }, beds) });
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [data, isBedding, place, plane]);

  if (finding?.plane !== plane || !finding.turnDeg || typedDeg === undefined) return undefined;
  return { turnDeg: finding.turnDeg, directionDeg: wrapAzimuth(typedDeg + finding.turnDeg) };
}
