import { capitalised, NO_FORMATION, type FormationRole } from "@outcrop/geology";
import { ROLE_LABELS } from "@outcrop/geology/retype";
import { IconButton } from "@outcrop/ui/button";
import { Pressable } from "@outcrop/ui/pressable";
import { Text } from "@outcrop/ui/text";
import { Wheel, type WheelProps } from "@outcrop/ui/wheel";
import { useState } from "react";
import { View } from "react-native";
import { useAreaData } from "../../../state/open-area-context";
import { FormationDialog } from "../../formations/formation-dialog";
import { useDraft, useFormSession, useShownInputs } from "../use-form";
import { SmallButton } from "./small-button";

interface WheelCardProps extends Pick<WheelProps, "needsTap"> {
  readonly role: FormationRole;
  readonly hint?: string;
}

function WheelCard({ role, hint, needsTap }: WheelCardProps) {
  const { setFormation, setWheelTurning } = useFormSession();
  const formations = useAreaData("formations");
  const value = useDraft((draft) => draft[role]);
  const [isAdding, setIsAdding] = useState(false);
  const label = ROLE_LABELS[role];
  const options = [NO_FORMATION, ...formations].map(({ id, name, colorHex }) => ({
    value: id,
    label: name,
    color: colorHex,
  }));
  const choose = (id: string) => setFormation(role, id);

  return (
    <View className="grow overflow-hidden rounded-large bg-surface">
      <Text
        aria-hidden
        variant="caption"
        tone="muted"
        numberOfLines={1}
        className="pl-3.5 pr-10 pt-1.5"
      >
        {hint ? `${label} · ${hint}` : label}
      </Text>
      <View className="grow justify-center">
        <Wheel
          label={label}
          options={options}
          value={value}
          needsTap={needsTap}
          onChange={choose}
          onTurningChange={(isTurning) => setWheelTurning(role, isTurning)}
        />
      </View>
      <View className="absolute right-0 top-0">
        <IconButton
          label={`New ${label.toLowerCase()}`}
          icon="plus-circle"
          tone="accent"
          onPress={() => setIsAdding(true)}
        />
      </View>
      {isAdding && <FormationDialog onSaved={choose} onClose={() => setIsAdding(false)} />}
    </View>
  );
}

/** With a unit carried over, one tap fills both wheels from the stratigraphic order. */
function ContactButtons({ isWide }: { readonly isWide: boolean }) {
  const { setContactAt, swapFormations } = useFormSession();
  const unit = useAreaData("formationsById").get(useDraft((draft) => draft.formationId));
  const edgeButton = (edge: "top" | "base") =>
    unit && (
      <Pressable
        onPress={() => setContactAt(edge)}
        className="flex-1 items-center justify-center rounded-large bg-accent-wash px-2"
      >
        <Text variant="label" tone="accent" numberOfLines={2} className="max-w-full text-center">
          {`${capitalised(edge)} of ${unit.name}`}
        </Text>
      </Pressable>
    );
  return (
    <View className={`justify-center ${isWide ? (unit ? "w-28" : "") : "flex-row gap-1.5"}`}>
      {edgeButton("top")}
      <SmallButton
        label="Swap upper and lower"
        shortLabel="Swap"
        icon="repeat"
        onPress={swapFormations}
      />
      {edgeButton("base")}
    </View>
  );
}

interface FormationWheelsProps extends Pick<WheelProps, "needsTap"> {
  readonly isWide: boolean;
}

export function FormationWheels({ isWide, needsTap }: FormationWheelsProps) {
  const { roles } = useShownInputs();
  const sameAs = useDraft(({ carried, formationId }) =>
    formationId && formationId === carried?.links.formationId
      ? `same as ${carried.from}`
      : undefined,
  );
  const half = isWide ? "flex-1" : "";
  return (
    <View className="grow gap-1.5">
      {roles.some((role) => role !== "formationId") && (
        <View className={`grow gap-1.5 ${isWide ? "flex-row" : ""}`}>
          <View className={half}>
            <WheelCard role="upperFormationId" hint="younger" needsTap={needsTap} />
          </View>
          <ContactButtons isWide={isWide} />
          <View className={half}>
            <WheelCard role="lowerFormationId" hint="older" needsTap={needsTap} />
          </View>
        </View>
      )}
      {roles.includes("formationId") && (
        <WheelCard role="formationId" hint={sameAs} needsTap={needsTap} />
      )}
    </View>
  );
}
