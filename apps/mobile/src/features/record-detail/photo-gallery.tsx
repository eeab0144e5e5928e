import type { Photo } from "@outcrop/geology";
import { IconButton } from "@outcrop/ui/button";
import { Pressable } from "@outcrop/ui/pressable";
import { Text } from "@outcrop/ui/text";
import { useState } from "react";
import { View } from "react-native";
import { Overlay } from "@outcrop/ui/dialog";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PhotoImage } from "../../components/photo-image";
import { ZoomablePhoto } from "./zoomable-photo";

/** Thumbnails that open full size, to swipe between and pinch. */
export function PhotoGallery({ photos }: { readonly photos: readonly Photo[] }) {
  const [openIndex, setOpenIndex] = useState(-1);
  const { top, left, right } = useSafeAreaInsets();
  const open = photos[openIndex];
  const caption = `Photo ${openIndex + 1} of ${photos.length}`;
  const close = () => setOpenIndex(-1);
  const turn = (step: number) =>
    setOpenIndex(Math.max(0, Math.min(photos.length - 1, openIndex + step)));

  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <Pressable
          key={photo.id}
          onPress={() => setOpenIndex(index)}
          className="size-25.5 overflow-hidden rounded-large bg-surface"
        >
          <PhotoImage photo={photo} label={`Photo ${index + 1}`} size="thumbnail" />
        </Pressable>
      ))}
      {open && (
        <Overlay label="Photos" onClose={close}>
          {/* On Android a modal is a window of its own, outside the app's gesture root. */}
          <GestureHandlerRootView>
            <View
              className="flex-1 bg-black"
              style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
            >
              <View className="flex-row items-center gap-2 p-2">
                <IconButton
                  label="Previous photo"
                  icon="chevron-left"
                  tone="white"
                  disabled={openIndex === 0}
                  onPress={() => turn(-1)}
                />
                <Text variant="strong" tone="white">
                  {caption}
                </Text>
                <IconButton
                  label="Next photo"
                  icon="chevron-right"
                  tone="white"
                  disabled={openIndex === photos.length - 1}
                  onPress={() => turn(1)}
                />
                <View className="flex-1" />
                <IconButton label="Close photos" icon="x" tone="white" onPress={close} />
              </View>
              <ZoomablePhoto key={open.id} onSwipe={turn}>
                <PhotoImage photo={open} label={caption} size="full" />
              </ZoomablePhoto>
            </View>
          </GestureHandlerRootView>
        </Overlay>
      )}
    </View>
  );
}
