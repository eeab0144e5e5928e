import { Icon, type IconName } from "@outcrop/ui/icon";
import { Pressable } from "@outcrop/ui/pressable";
import { Row } from "@outcrop/ui/rows";
import { Text } from "@outcrop/ui/text";
import { router, type Href } from "expo-router";
import { ScrollView } from "react-native";
import { useOpenArea } from "../../../state/open-area-context";
import { useMapSession } from "../use-map-session";

function useTools(): readonly { label: string; icon: IconName; onPress: () => void }[] {
  const { openSheet, closeSheet } = useMapSession();
  const params = { areaId: useOpenArea().area.id };
  const opening = (href: Href) => () => {
    closeSheet();
    router.navigate(href);
  };
  return [
    { label: "Filter", icon: "filter", onPress: () => openSheet("filter") },
    {
      label: "Formations",
      icon: "layers",
      onPress: opening({ pathname: "/areas/[areaId]/formations", params }),
    },
    { label: "Record Types", icon: "tag", onPress: opening("/record-types") },
    {
      label: "Import",
      icon: "download",
      onPress: opening({ pathname: "/areas/[areaId]/import", params }),
    },
    {
      label: "Export",
      icon: "share",
      onPress: opening({ pathname: "/areas/[areaId]/export", params }),
    },
    { label: "Settings", icon: "settings", onPress: opening("/settings") },
  ];
}

export function Toolbar() {
  return useTools().map(({ label, icon, onPress }) => (
    <Pressable
      key={label}
      onPress={onPress}
      className="items-center justify-center self-stretch px-2"
    >
      <Icon name={icon} />
      <Text variant="label" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Pressable>
  ));
}

/** The toolbar, for a window too narrow for it. */
export function ToolList() {
  return (
    <ScrollView>
      {useTools().map(({ label, icon, onPress }) => (
        <Row key={label} title={label} picture={<Icon name={icon} size={22} />} onPress={onPress} />
      ))}
    </ScrollView>
  );
}
