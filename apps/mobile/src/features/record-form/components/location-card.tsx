import { formatDistance, formatLatLon, formatPositionSource } from "@outcrop/geology";
import { Text } from "@outcrop/ui/text";
import { TextBox } from "@outcrop/ui/text-box";
import type { ReactNode } from "react";
import { Keyboard, Platform, View } from "react-native";
import { useStore } from "zustand";
import { positions } from "../../../state/services";
import { useSettings } from "../../../state/settings";
import type { FormLayout } from "../form-layout";
import { noFixAdvice } from "../location-advice";
import { PLACE_LABELS, splitPlace, textOfPlace, type PlaceInput, type TypedPlace } from "../place";
import { useDraft, useFormSession, useOpenForm, useProblem } from "../use-form";
import { SmallButton } from "./small-button";

const EXAMPLES: Readonly<Record<PlaceInput, string>> = {
  lat: "As −33.9",
  lon: "As 151 12 E",
  zone: "As 12 north",
  easting: "metres",
  northing: "metres",
};

export function useLocationTrouble() {
  return useStore(positions.tracking, ({ trouble }) => trouble);
}

/** Where the position's inputs stand, if they are needed. */
export function usePlaceInputsSpot({ hasRoomForPlace }: FormLayout) {
  const trouble = useLocationTrouble();
  return useOpenForm(({ draft, locating, wantsPlaceInputs, isPlacePinned }) => {
    const { place, typedPlace, station } = draft;
    const isNeeded = place
      ? place.source === "manual" && !station
      : noFixAdvice(draft, locating, trouble) !== undefined;
    if (!isNeeded && !wantsPlaceInputs && !typedPlace) return undefined;
    return isPlacePinned || (!place && hasRoomForPlace) ? "above-save" : "in-form";
  });
}

export function EnterButton({ onPress }: { readonly onPress: () => void }) {
  return <SmallButton label="Enter manually" shortLabel="Enter" icon="edit-3" onPress={onPress} />;
}

function PlaceButtons({ children }: { readonly children?: ReactNode }) {
  const { reacquire, startPlacing } = useFormSession();
  return (
    <View className="flex-row">
      <SmallButton label="Re-acquire" icon="crosshair" onPress={reacquire} />
      <SmallButton
        label="Place on map"
        shortLabel="On map"
        icon="map-pin"
        onPress={() => {
          Keyboard.dismiss();
          startPlacing();
        }}
      />
      {children}
    </View>
  );
}

interface PlaceBoxProps {
  readonly typed: TypedPlace;
  readonly input: PlaceInput;
  readonly text: string;
}

function PlaceBox({ typed, input, text }: PlaceBoxProps) {
  const { typePlace } = useFormSession();
  const isMetres = input === "easting" || input === "northing";

  // Key by key, a whole position would be cut up before its end had been typed.
  function change(next: string): void {
    const isOneKey = next.slice(0, -1) === text || text.slice(0, -1) === next;
    typePlace((!isOneKey && splitPlace(next)) || { ...typed, [input]: next });
  }

  function leave(): void {
    const whole = splitPlace(text);
    if (whole) typePlace(whole);
  }

  return (
    <TextBox
      label={PLACE_LABELS[input]}
      placeholder={EXAMPLES[input]}
      className="grow basis-26"
      // Coordinates need a minus sign, spaces and hemisphere letters, which no number pad has.
      keyboardType={
        isMetres ? "decimal-pad" : Platform.OS === "ios" ? "numbers-and-punctuation" : "default"
      }
      autoCapitalize={input === "zone" ? "none" : "characters"}
      value={text}
      error={useProblem(input)}
      onChangeText={change}
      onBlur={leave}
    />
  );
}

interface LayoutProps {
  readonly layout: FormLayout;
}

export function PlaceInputs({ layout: { isWide, hasRoomForPlace } }: LayoutProps) {
  const { pinPlaceInputs } = useFormSession();
  const coversKeypad = useOpenForm((form) => form.isPlacePinned && !hasRoomForPlace);
  const isUtm = useSettings().coordinateFormat === "utm";
  const { place, typedPlace } = useDraft((draft) => ({
    place: draft.place,
    typedPlace: draft.typedPlace,
  }));
  const typed = typedPlace ?? textOfPlace(place, isUtm);
  return (
    <View className={`gap-x-1.5 ${isWide ? "flex-row items-start" : "items-end"}`}>
      <View className={`flex-row items-start gap-1.5 self-stretch ${isWide ? "flex-1" : ""}`}>
        {Object.entries(typed).map(([input, text]) => (
          <PlaceBox key={input} typed={typed} input={input as PlaceInput} text={text} />
        ))}
      </View>
      <PlaceButtons>
        {coversKeypad && (
          <SmallButton label="Done" icon="check" onPress={() => pinPlaceInputs(false)} />
        )}
      </PlaceButtons>
    </View>
  );
}

export function LocationCard({ layout }: LayoutProps) {
  const { isWide } = layout;
  const { enterManually } = useFormSession();
  const { distanceUnit, coordinateFormat } = useSettings();
  const place = useDraft((draft) => draft.place);
  const isLooking = useOpenForm(({ locating }) => ["seeking", "refining"].includes(locating.state));
  const inputsSpot = usePlaceInputsSpot(layout);
  if (inputsSpot === "above-save") return null;
  if (inputsSpot === "in-form") {
    return (
      <View className={isWide ? "flex-[6]" : ""}>
        <PlaceInputs layout={layout} />
      </View>
    );
  }
  const facts = place && [
    formatPositionSource(place.source, place.accuracyM, distanceUnit),
    isLooking && "refining",
    place.elevationM !== undefined && `elev. ${formatDistance(place.elevationM, distanceUnit)}`,
  ];

  return (
    <View
      className={`flex-row items-center rounded-large bg-surface pl-3.5 pr-1.5 ${isWide ? "flex-[3]" : ""}`}
    >
      <View className="flex-1">
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {["Location", ...(facts ?? [])].filter(Boolean).join(" · ")}
        </Text>
        <Text variant="small" tone={place ? "ink" : "muted"}>
          {place ? formatLatLon(place, coordinateFormat) : "Finding your position…"}
        </Text>
      </View>
      <PlaceButtons>
        <EnterButton onPress={enterManually} />
      </PlaceButtons>
    </View>
  );
}
