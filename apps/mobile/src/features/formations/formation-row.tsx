import type { Formation } from "@outcrop/geology";
import { IconButton } from "@outcrop/ui/button";
import { Icon } from "@outcrop/ui/icon";
import { Row } from "@outcrop/ui/rows";
import { Swatch } from "@outcrop/ui/swatch";
import { useWindowDimensions, View } from "react-native";
import Sortable from "react-native-sortables";

/** In a narrower window the buttons go below the name, which would otherwise break mid-word. */
const ONE_LINE_FROM_DP = 520;

interface FormationRowProps {
  readonly formation: Formation;
  readonly onEdit: () => void;
  /** Absent at that end of the list. */
  readonly onUp?: () => void;
  readonly onDown?: () => void;
  readonly onDelete: () => void;
}

export function FormationRow({ formation, onEdit, onUp, onDown, onDelete }: FormationRowProps) {
  const { name, description, colorHex } = formation;
  const { width, fontScale } = useWindowDimensions();
  const isOneLine = width / fontScale >= ONE_LINE_FROM_DP;
  const buttons = (
    <>
      <IconButton
        label={`Move ${name} up`}
        icon="chevron-up"
        tone="muted"
        disabled={!onUp}
        onPress={() => onUp?.()}
      />
      <IconButton
        label={`Move ${name} down`}
        icon="chevron-down"
        tone="muted"
        disabled={!onDown}
        onPress={() => onDown?.()}
      />
      <IconButton label={`Delete ${name}`} icon="trash-2" tone="muted" onPress={onDelete} />
    </>
  );

  return (
    <View className="rounded-large bg-surface pl-8">
      <Row
        title={name}
        detail={description}
        picture={<Swatch color={colorHex} className="size-6" />}
        onPress={onEdit}
      >
        {isOneLine && buttons}
      </Row>
      {!isOneLine && <View className="-mt-3 flex-row self-end pr-2">{buttons}</View>}
      {/* Last, so that it lies over the row's padding and all of it takes a touch. */}
      <Sortable.Handle style={{ position: "absolute", top: 0, bottom: 0, left: 0 }}>
        <View
          testID={`drag ${name}`}
          pointerEvents="box-only"
          className="w-12 flex-1 items-center justify-center web:cursor-grab web:touch-none"
        >
          <Icon name="menu" tone="muted" />
        </View>
      </Sortable.Handle>
    </View>
  );
}
