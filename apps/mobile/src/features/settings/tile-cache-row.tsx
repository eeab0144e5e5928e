import { formatSize } from "@outcrop/mobile/tiles";
import { Button } from "@outcrop/ui/button";
import { Row, RowGroup } from "@outcrop/ui/rows";
import { Text } from "@outcrop/ui/text";
import { useState } from "react";
import { TaskDialog } from "../../components/task-dialog";
import { useLoaded } from "../../lib/use-loaded";
import { clearMapTiles } from "../../state/base-maps";
import { tileCache } from "../../state/services";

function Usage({ onClear }: { readonly onClear: () => void }) {
  const { value: bytes, error } = useLoaded(tileCache.sizeBytes);
  return (
    <Row
      title="Tile cache"
      detail={
        bytes === undefined ? (error ?? "Measuring…") : `${formatSize(bytes)} kept for use offline`
      }
    >
      <Button label="Clear" variant="link" disabled={bytes === 0} onPress={onClear} />
    </Row>
  );
}

export function TileCacheRow() {
  const [isAsking, setIsAsking] = useState(false);
  const [timesCleared, setTimesCleared] = useState(0);
  const clear = () => clearMapTiles().then(() => setTimesCleared(timesCleared + 1));
  return (
    <>
      <RowGroup>
        <Usage key={timesCleared} onClear={() => setIsAsking(true)} />
      </RowGroup>
      {isAsking && (
        <TaskDialog
          title="Clear the tile cache?"
          actionLabel="Clear cache"
          isDestructive
          action={clear}
          onClose={() => setIsAsking(false)}
        >
          {() => (
            <Text>
              Satellite and Street will be a plain grid until you are online again. Your records and
              map files are not touched.
            </Text>
          )}
        </TaskDialog>
      )}
    </>
  );
}
