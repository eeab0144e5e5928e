import { metresPerDp, scaleBarOf, type Camera, type MapCamera } from "@outcrop/mobile/map";
import { FrostedPanel } from "@outcrop/ui/frosted-panel";
import { Icon } from "@outcrop/ui/icon";
import { Text } from "@outcrop/ui/text";
import { Platform, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSettings } from "../../../state/settings";

const LONGEST_DP = 100;
const OWN_LAYER = Platform.select<object>({ web: { willChange: "transform" } });

/** The distance is chosen when the map rests. In a pinch the bar stretches to stay true, or hides. */
export function ScaleBar({
  camera: { live },
  resting,
}: {
  readonly camera: MapCamera;
  readonly resting: Camera;
}) {
  const { label, lengthM } = scaleBarOf(resting, LONGEST_DP, useSettings().distanceUnit);
  const length = useAnimatedStyle(() => {
    const widthDp = Math.round(lengthM / metresPerDp(live.get().y, live.get().zoom));
    const shownDp = widthDp > LONGEST_DP ? 0 : widthDp;
    return { transform: [{ translateX: shownDp - LONGEST_DP }] };
  });

  return (
    <FrostedPanel
      accessible
      role="img"
      aria-label={`North is up. Scale bar: ${label}`}
      pointerEvents="none"
      className="min-h-7 flex-row items-center pl-2 pr-3"
    >
      <Icon name="arrow-up" size={15} />
      <Text variant="label">N</Text>
      <Text variant="label" className="ml-3 mr-2">
        {label}
      </Text>
      {/* The bar slides out of its slot, so that a pinch lays nothing out and repaints nothing. */}
      <View testID="scale-slot" className="overflow-hidden" style={{ width: LONGEST_DP }}>
        <Animated.View testID="scale-bar" style={[OWN_LAYER, length]}>
          <View className="h-2 border-b-2 border-r-2 border-ink" />
        </Animated.View>
        <View className="absolute h-2 w-0.5 bg-ink" />
      </View>
    </FrostedPanel>
  );
}
