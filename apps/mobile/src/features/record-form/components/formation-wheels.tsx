import { Button, IconButton } from "@outcrop/ui/button";
import { Text } from "@outcrop/ui/text";
import { Wheel } from "@outcrop/ui/wheel";
import { NO_FORMATION, type FormationLinks } from "@outcrop/geology";
import { useState } from "react";
import { View } from "react-native";
import { useAreaData } from "../../../state/open-area-context";
import { FormationDialog } from "../../formations/formation-dialog";
import { useDraft, useFormSession } from "../use-form";

interface WheelCardProps {
  readonly link: keyof FormationLinks;
  readonly label: string;
  readonly hint?: string;
}

function WheelCard({ link, label, hint }: WheelCardProps) {
  const { change } = useFormSession();
  const formations = useAreaData("formations");
  const value = useDraft((draft) => draft[link]);
  const [isAdding, setIsAdding] = useState(false);
  const options = [NO_FORMATION, ...formations].map(({ id, name, colorHex }) => ({
    value: id,
    label: name,
    color: colorHex,
  }));
  const choose = (id: string) => change({ [link]: id, formationFrom: undefined });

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
        <Wheel label={label} options={options} value={value} onChange={choose} />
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

export function FormationWheel() {
  const from = useDraft(({ formationFrom }) => formationFrom);
  return <WheelCard link="formationId" label="Formation" hint={from && `same as ${from}`} />;
}

export function ContactWheels() {
  const { change } = useFormSession();
  const swap = () =>
    change((draft) => ({
      upperFormationId: draft.lowerFormationId,
      lowerFormationId: draft.upperFormationId,
    }));
  return (
    <View className="rounded-large bg-surface">
      <View className="flex-row flex-wrap">
        <View className="min-w-56 flex-1">
          <WheelCard link="upperFormationId" label="Upper formation" hint="younger" />
        </View>
        <View className="min-w-56 flex-1">
          <WheelCard link="lowerFormationId" label="Lower formation" hint="older" />
        </View>
      </View>
      <Button label="Swap upper and lower" icon="repeat" variant="link" onPress={swap} />
    </View>
  );
}
