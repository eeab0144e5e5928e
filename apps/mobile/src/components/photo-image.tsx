import type { Photo } from "@outcrop/geology";
import { Icon } from "@outcrop/ui/icon";
import { Image } from "expo-image";
import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useLoaded } from "../lib/use-loaded";
import { useOpenArea } from "../state/open-area-context";
import { repository } from "../state/services";

interface PhotoImageProps {
  readonly photo: Photo;
  readonly label: string;
  /** A thumbnail is decoded at its own size, and a full-size photo whole, for zooming. */
  readonly size: "thumbnail" | "full";
}

/** Fills its parent. */
export function PhotoImage({ photo, label, size }: PhotoImageProps) {
  const areaId = useOpenArea().area.id;
  const { value: uri, error } = useLoaded(
    useCallback(() => repository.photoFiles.uriOf(areaId, photo), [areaId, photo]),
  );
  const [isUnreadable, setIsUnreadable] = useState(false);
  const isThumbnail = size === "thumbnail";

  if (error !== undefined || isUnreadable) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${label} cannot be read`}
        className="flex-1 items-center justify-center bg-danger-wash"
      >
        <Icon name="alert-circle" tone="danger" />
      </View>
    );
  }
  if (uri === undefined) return null;
  return (
    <Image
      source={{ uri }}
      accessible
      accessibilityLabel={label}
      contentFit={isThumbnail ? "cover" : "contain"}
      enforceEarlyResizing={isThumbnail}
      allowDownscaling={isThumbnail}
      cachePolicy="memory"
      onError={() => setIsUnreadable(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}
