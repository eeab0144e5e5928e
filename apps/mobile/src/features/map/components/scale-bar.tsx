import { metresPerDp, scaleBarOf, type Camera, type MapCamera } from "@outcrop/mobile/map";
import { FrostedPanel } from "@outcrop/ui/frosted-panel";
import { Icon } from "@outcrop/ui/icon";
import { Text } from "@outcrop/ui/text";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSettings } from "../../../state/settings";

const LONGEST_DP = 100;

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
    return { width: Math.min(widthDp, LONGEST_DP), opacity: widthDp > LONGEST_DP ? 0 : 1 };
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
      {/* The slot keeps its width, so that a pinch does not lay the panel out on every frame. */}
      <View style={{ width: LONGEST_DP }}>
        <Animated.View testID="scale-bar" style={length}>
          <View className="h-2 border-x-2 border-b-2 border-ink" />
        </Animated.View>
      </View>
    </FrostedPanel>
  );
}
