import { LIMITS } from "@outcrop/geology";
import { logging } from "@outcrop/mobile/errors";
import { isCameraDenied } from "@outcrop/mobile/photos";
import { IconButton } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { PhotoImage } from "../../../components/photo-image";
import { useIsForeground } from "../../../lib/use-is-foreground";
import { useTask } from "../../../lib/use-task";
import { useDraft, useFormSession } from "../use-form";
import { SettingsNotice } from "./settings-notice";
import { SmallButton } from "./small-button";

export function useCameraAccess() {
  const { run, isBusy } = useTask();
  const isForeground = useIsForeground();
  const [isDenied, setIsDenied] = useState(false);
  // The answer can change at the camera's prompt, and in the system's settings.
  useEffect(() => {
    if (isForeground && !isBusy) isCameraDenied().then(setIsDenied, logging("Checking the camera"));
  }, [isForeground, isBusy]);
  return { isDenied, run };
}

interface PhotoProps {
  readonly camera: ReturnType<typeof useCameraAccess>;
}

const BUTTON_CLASS = "min-h-14 min-w-14 bg-surface";

export function PhotoButtons({ camera }: PhotoProps) {
  const { takePhoto, choosePhotos } = useFormSession();
  const isFull = useDraft(({ photos }) => photos.length >= LIMITS.photosPerRecord);
  return (
    <>
      <SmallButton
        label="Take Photo"
        shortLabel="Photo"
        icon="camera"
        className={BUTTON_CLASS}
        disabled={camera.isDenied || isFull}
        onPress={() => camera.run(async () => takePhoto())}
      />
      <SmallButton
        label="Choose from Library"
        shortLabel="Library"
        icon="image"
        className={BUTTON_CLASS}
        disabled={isFull}
        onPress={() => camera.run(async () => choosePhotos())}
      />
    </>
  );
}

export function PhotoStrip({ camera }: PhotoProps) {
  const { removePhoto } = useFormSession();
  const photos = useDraft((draft) => draft.photos);
  const isFull = photos.length >= LIMITS.photosPerRecord;
  return (
    <>
      {camera.isDenied && <SettingsNotice text="Camera permission is denied." />}
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {photos.map((photo, index) => (
            <View key={photo.id} className="flex-row overflow-hidden rounded-large bg-surface">
              <View className="w-15">
                <PhotoImage photo={photo} label={`Photo ${index + 1}`} size="thumbnail" />
              </View>
              <IconButton
                label={`Remove photo ${index + 1}`}
                icon="x"
                tone="muted"
                onPress={() => removePhoto(photo)}
              />
            </View>
          ))}
        </View>
      )}
      {isFull && (
        <Notice tone="accent" text={`A record holds at most ${LIMITS.photosPerRecord} photos.`} />
      )}
    </>
  );
}
