import BottomSheet, {
  BottomSheetBackdrop,
  useBottomSheet,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TapArea } from "../pressable";

const WIDEST_DP = 640;

function Backdrop(props: BottomSheetBackdropProps) {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      // Its own tap would close the sheet that a double tap has just opened.
      pressBehavior="none"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.25}
    >
      <TapArea role="button" aria-label="Dismiss" className="flex-1" onPress={() => close()} />
    </BottomSheetBackdrop>
  );
}

function Handle() {
  return (
    <View className="items-center rounded-t-panel bg-ground pb-2 pt-3">
      <View className="h-1 w-10 rounded-full bg-muted-ink" />
    </View>
  );
}

interface SheetProps {
  readonly label: string;
  readonly heightDp: number;
  /** Keeps the sheet to the right of this, over a side panel. Otherwise it is centred. */
  readonly leftDp?: number;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/**
 * Shows for as long as it is mounted, so there is no `dismiss()` to call at the wrong time. Only
 * the handle drags, which leaves a list inside to scroll as it does anywhere else.
 */
export function Sheet({ label, heightDp, leftDp, onClose, children }: SheetProps) {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      snapPoints={[Math.round(Math.min(heightDp + bottom, height - top - 16))]}
      enableDynamicSizing={false}
      enableContentPanningGesture={false}
      enableOverDrag={false}
      enablePanDownToClose
      onClose={onClose}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={
        leftDp ? { marginLeft: leftDp } : { marginHorizontal: Math.max(0, (width - WIDEST_DP) / 2) }
      }
    >
      <View
        role="region"
        aria-label={label}
        className="flex-1 bg-ground"
        style={{ paddingBottom: bottom }}
      >
        {children}
      </View>
    </BottomSheet>
  );
}
