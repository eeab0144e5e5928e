import { countOf, formatDay, observedTimeOf } from "@outcrop/geology";
import type { AreaSummary } from "@outcrop/mobile/storage";
import { Button, IconButton } from "@outcrop/ui/button";
import { EmptyState } from "@outcrop/ui/empty-state";
import { Icon } from "@outcrop/ui/icon";
import { Notice } from "@outcrop/ui/notice";
import { Progress } from "@outcrop/ui/progress";
import { Row, RowGroup } from "@outcrop/ui/rows";
import { Screen } from "@outcrop/ui/screen";
import { useState } from "react";
import { View } from "react-native";
import { FaultNotice } from "../../components/fault-notice";
import { notBackedUpText } from "../backup/backup-wording";
import { AreaNameDialog, DeleteAreaDialog } from "./area-dialogs";
import { useAreasController } from "./use-areas-controller";

type AreaDialog =
  { readonly kind: "create" } | { readonly kind: "rename" | "delete"; readonly area: AreaSummary };

function detailOf({ recordCount, updatedAt }: AreaSummary): string {
  return `${countOf(recordCount, "record")} · Edited ${formatDay(observedTimeOf(new Date(updatedAt)))}`;
}

export function AreasScreen() {
  const { listing, task, ...actions } = useAreasController();
  const [dialog, setDialog] = useState<AreaDialog>();
  const close = () => setDialog(undefined);
  const areas = listing?.areas ?? [];
  const createButton = (
    <Button
      label="Create area"
      icon="plus"
      variant="primary"
      onPress={() => setDialog({ kind: "create" })}
      className="grow-[3]"
    />
  );
  const restoreButton = (
    <Button
      label="Restore"
      icon="rotate-ccw"
      variant="tonal"
      onPress={actions.restore}
      className="grow"
    />
  );
  const footer = (
    <>
      <Notice tone="danger" text={task.error}>
        {!listing && <Button label="Try again" variant="link" onPress={actions.retry} />}
      </Notice>
      {task.progress && <Progress {...task.progress} onCancel={task.cancel} />}
      {areas.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {restoreButton}
          {createButton}
        </View>
      )}
    </>
  );

  return (
    <Screen
      title="Mapping Areas"
      headerAction={<IconButton label="Settings" icon="settings" onPress={actions.openSettings} />}
      footer={Boolean(areas.length > 0 || task.error || task.progress) && footer}
    >
      {listing && <FaultNotice faults={listing.faults} />}
      {listing && areas.length === 0 && (
        <EmptyState
          icon="map"
          title="No mapping areas yet"
          advice="An area holds the formations, records and photos of one piece of ground. Everything stays on this device."
        >
          {createButton}
          {restoreButton}
          <Button
            label="Open sample area"
            variant="tonal"
            onPress={actions.openSample}
            className="grow"
          />
        </EmptyState>
      )}
      {areas.length > 0 && (
        <RowGroup>
          {areas.map((area) => (
            <Row
              key={area.id}
              title={area.name}
              detail={detailOf(area)}
              warning={notBackedUpText(area)}
              picture={<Icon name="map" tone="accent" size={22} />}
              onPress={() => actions.open(area.id)}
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
      {areas.length > 0 && (
        <Button
          label="Open sample area"
          variant="link"
          onPress={actions.openSample}
          className="self-center"
        />
      )}
      {dialog?.kind === "create" && (
        <AreaNameDialog others={areas} onSave={actions.create} onClose={close} />
      )}
      {dialog?.kind === "rename" && (
        <AreaNameDialog
          currentName={dialog.area.name}
          others={areas.filter((area) => area !== dialog.area)}
          onSave={(name) => actions.rename(dialog.area, name)}
          onClose={close}
        />
      )}
      {dialog?.kind === "delete" && (
        <DeleteAreaDialog
          area={dialog.area}
          onDelete={() => actions.remove(dialog.area)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
