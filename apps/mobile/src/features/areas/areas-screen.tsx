import { countOf, formatDay, observedTimeOf } from "@outcrop/geology";
import type { AreaSummary } from "@outcrop/mobile/storage";
import { Button, IconButton } from "@outcrop/ui/button";
import { EmptyState } from "@outcrop/ui/empty-state";
import { Icon } from "@outcrop/ui/icon";
import { Notice } from "@outcrop/ui/notice";
import { Row, RowGroup } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { useState } from "react";
import { FaultNotice } from "../../components/fault-notice";
import { AreaNameDialog, DeleteAreaDialog } from "./area-dialogs";
import { useAreasController } from "./use-areas-controller";

type AreaDialog =
  { readonly kind: "create" } | { readonly kind: "rename" | "delete"; readonly area: AreaSummary };

function detailOf({ recordCount, updatedAt }: AreaSummary): string {
  return `${countOf(recordCount, "record")} · Edited ${formatDay(observedTimeOf(new Date(updatedAt)))}`;
}

export function AreasScreen() {
  const { listing, error, open, create, openSample, rename, remove } = useAreasController();
  const [dialog, setDialog] = useState<AreaDialog>();
  const close = () => setDialog(undefined);
  const areas = listing?.areas ?? [];
  const createButton = (
    <Button
      label="Create area"
      icon="plus"
      variant="primary"
      onPress={() => setDialog({ kind: "create" })}
    />
  );

  return (
    <Screen title="Mapping Areas" footer={areas.length > 0 && createButton}>
      <Notice tone="danger" text={error} />
      {listing && <FaultNotice faults={listing.faults} />}
      {listing && areas.length === 0 && (
        <EmptyState
          icon="map"
          title="No mapping areas yet"
          advice="An area holds the formations, records and photos of one piece of ground. Everything stays on this device."
        >
          {createButton}
          <Button label="Open sample area" variant="tonal" onPress={openSample} />
        </EmptyState>
      )}
      {areas.length > 0 && (
        <RowGroup>
          {areas.map((area) => (
            <Row
              key={area.id}
              title={area.name}
              detail={detailOf(area)}
              picture={<Icon name="map" tone="accent" size={22} />}
              onPress={() => open(area.id)}
            >
              <IconButton
                label={`Rename ${area.name}`}
                icon="edit-2"
                tone="muted"
                onPress={() => setDialog({ kind: "rename", area })}
              />
              <IconButton
                label={`Delete ${area.name}`}
                icon="trash-2"
                tone="muted"
                onPress={() => setDialog({ kind: "delete", area })}
              />
            </Row>
          ))}
        </RowGroup>
      )}
      {dialog?.kind === "create" && <AreaNameDialog onSave={create} onClose={close} />}
      {dialog?.kind === "rename" && (
        <AreaNameDialog
          currentName={dialog.area.name}
          onSave={(name) => rename(dialog.area, name)}
          onClose={close}
        />
      )}
      {dialog?.kind === "delete" && (
        <DeleteAreaDialog area={dialog.area} onDelete={() => remove(dialog.area)} onClose={close} />
      )}
    </Screen>
  );
}
