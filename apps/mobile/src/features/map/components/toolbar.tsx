import { Icon, type IconName } from "@outcrop/ui/icon";
import { Row } from "@outcrop/ui/rows";
import { router, type Href } from "expo-router";
import { ScrollView } from "react-native";
import { ToolButton } from "../../../components/tool-button";
import { useOpenArea } from "../../../state/open-area-context";
import { useMapSession } from "../use-map-session";

function useTools(): readonly { label: string; icon: IconName; onPress: () => void }[] {
  const { openSheet, closeSheet, openStereonet } = useMapSession();
  const params = { areaId: useOpenArea().area.id };
  const opening = (href: Href) => () => {
    closeSheet();
    router.navigate(href);
  };
  return [
    { label: "Filter", icon: "filter", onPress: () => openSheet("filter") },
    { label: "Stereonet", icon: "globe", onPress: openStereonet },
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
    { label: "Settings", icon: "settings", onPress: opening({ pathname: "/settings", params }) },
  ];
}

export function Toolbar() {
  return useTools().map((tool) => <ToolButton key={tool.label} {...tool} />);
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
