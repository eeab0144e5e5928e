import { LIMITS } from "@outcrop/geology";
import { isCameraDenied, openAppSettings } from "@outcrop/mobile/photos";
import { Button } from "@outcrop/ui/button";
import { Icon } from "@outcrop/ui/icon";
import { Notice } from "@outcrop/ui/notice";
import { Pressable } from "@outcrop/ui/pressable";
import { useEffect, useState } from "react";
import { View } from "react-native";
import { PhotoImage } from "../../../components/photo-image";
import { useIsForeground } from "../../../lib/use-is-foreground";
import { useTask } from "../../../lib/use-task";
import { useDraft, useFormSession, useFormState } from "../use-form";

export function PhotoStrip() {
  const session = useFormSession();
  const photos = useDraft((draft) => draft.photos);
  const photoError = useFormState("photoError");
  const { run, isBusy, error } = useTask();
  const isForeground = useIsForeground();
  const [isDenied, setIsDenied] = useState(false);
  const isFull = photos.length >= LIMITS.photosPerRecord;

  // The answer can change at the camera's prompt, and in the system's settings.
  useEffect(() => {
    if (isForeground && !isBusy) isCameraDenied().then(setIsDenied, () => setIsDenied(false));
  }, [isForeground, isBusy]);

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-1.5">
        <Button
          label="Take Photo"
          icon="camera"
          className="grow px-3"
          disabled={isDenied || isFull}
          onPress={() => run(session.photos.take)}
        />
        <Button
          label="Choose from Library"
          icon="image"
          className="grow px-3"
          disabled={isFull}
          onPress={() => run(session.photos.choose)}
        />
      </View>
      <Notice tone="caution" text={isDenied ? "Camera permission is denied." : undefined}>
        <Button label="Open settings" variant="link" onPress={() => run(openAppSettings)} />
      </Notice>
      <Notice
        tone="accent"
        text={isFull ? `A record holds at most ${LIMITS.photosPerRecord} photos.` : undefined}
      />
      <Notice tone="danger" text={photoError ?? error} />
      {photos.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {photos.map((photo, index) => (
            <View key={photo.id} className="size-23 overflow-hidden rounded-large bg-surface">
              <PhotoImage photo={photo} label={`Photo ${index + 1}`} size="thumbnail" />
              <Pressable
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => session.photos.remove(photo)}
                className="absolute right-0 top-0 items-end p-1"
              >
                <View className="rounded-full bg-black/70 p-1">
                  <Icon name="x" tone="white" size={18} />
                </View>
              </Pressable>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
