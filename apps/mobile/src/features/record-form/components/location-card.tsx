import { formatLatLon, formatPositionSource, type Axis } from "@outcrop/geology";
import { Button } from "@outcrop/ui/button";
import { Notice } from "@outcrop/ui/notice";
import { Text } from "@outcrop/ui/text";
import { TextBox } from "@outcrop/ui/text-box";
import { Keyboard, Platform, View } from "react-native";
import { useStore } from "zustand";
import { positions } from "../../../state/services";
import { useSettings } from "../../../state/settings";
import { accuracyWarning, noFixAdvice } from "../location-advice";
import { manualPlaceAt } from "../new-drafts";
import { useDraft, useFormSession, useFormState, useProblem } from "../use-form";

const NOTHING_TYPED = { source: "manual", lat: "", lon: "" } as const;

function CoordinateInput({ axis, label }: { readonly axis: Axis; readonly label: string }) {
  const { setPlace } = useFormSession();
  const typed = useDraft(({ place }) => (place.source === "manual" ? place : NOTHING_TYPED));
  return (
    <TextBox
      label={label}
      className="flex-1"
      // Coordinates need a minus sign, spaces and hemisphere letters, which no number pad has.
      keyboardType={Platform.OS === "ios" ? "numbers-and-punctuation" : "default"}
      autoCapitalize="characters"
      value={typed[axis]}
      error={useProblem(axis)}
      onChangeText={(text) => setPlace({ ...typed, [axis]: text })}
    />
  );
}

function useNoFixAdvice(): string | undefined {
  const place = useDraft((draft) => draft.place);
  const trouble = useStore(positions.tracking, (tracking) => tracking.trouble);
  return noFixAdvice(place, useFormState("locating"), trouble);
}

/** Pinned above Save: on a small screen the position itself is scrolled out of sight. */
export function LocationNotice() {
  const { distanceUnit } = useSettings();
  const warning = useDraft(({ place }) => accuracyWarning(place, distanceUnit));
  return <Notice tone="caution" text={useNoFixAdvice() ?? warning} />;
}

export function LocationCard() {
  const { store, setPlace, reacquire } = useFormSession();
  const { distanceUnit, coordinateFormat } = useSettings();
  const place = useDraft((draft) => draft.place);
  const locating = useFormState("locating");
  const advice = useNoFixAdvice();
  const fixed = place.source === "gps" || place.source === "none" ? place : undefined;
  const isTyping = place.source === "manual" || (!fixed && advice !== undefined);
  const source =
    place.source === "pending"
      ? undefined
      : formatPositionSource(place.source, fixed?.accuracyM, distanceUnit);
  const status = locating === "refining" && !advice && source ? "refining" : undefined;

  return (
    <View className="gap-1.5">
      {isTyping && (
        <View className="flex-row items-start gap-1.5">
          <CoordinateInput axis="lat" label="Latitude" />
          <CoordinateInput axis="lon" label="Longitude" />
        </View>
      )}
      <View className="min-h-14 flex-row flex-wrap items-center justify-end rounded-large bg-surface pl-3.5 pr-1.5">
        <View className="max-w-full grow py-1.5">
          <Text variant="caption" tone="muted">
            {["Location", source, status].filter(Boolean).join(" · ")}
          </Text>
          {fixed ? (
            <Text>{formatLatLon(fixed, coordinateFormat)}</Text>
          ) : (
            <Text variant="small" tone="muted">
              {isTyping ? "As −33.9 or 33 54 00 S" : "Finding your position…"}
            </Text>
          )}
        </View>
        <View className="flex-row">
          <Button label="Re-acquire" variant="link" onPress={reacquire} />
          {isTyping ? (
            <Button
              label="Place on map"
              variant="link"
              onPress={() => {
                Keyboard.dismiss();
                store.setState({ isPlacing: true });
              }}
            />
          ) : (
            <Button
              label="Enter manually"
              variant="link"
              onPress={() => setPlace(fixed ? manualPlaceAt(fixed) : NOTHING_TYPED)}
            />
          )}
        </View>
      </View>
    </View>
  );
}
