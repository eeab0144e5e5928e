import { formatDistance, formatLatLon, formatPositionSource } from "@outcrop/geology";
import { Text } from "@outcrop/ui/text";
import { TextBox } from "@outcrop/ui/text-box";
import { Keyboard, Platform, View } from "react-native";
import { useStore } from "zustand";
import { positions } from "../../../state/services";
import { useSettings } from "../../../state/settings";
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

function useShowsPlaceInputs(): boolean {
  const trouble = useLocationTrouble();
  return useOpenForm(
    ({ draft, locating, wantsPlaceInputs = false }) =>
      wantsPlaceInputs ||
      draft.typedPlace !== undefined ||
      (draft.place
        ? draft.place.source === "manual" && !draft.station
        : noFixAdvice(draft, locating, trouble) !== undefined),
  );
}

function PlaceButtons({ offersInputs = false }) {
  const { reacquire, enterManually, startPlacing } = useFormSession();
  return (
    <View className="flex-row">
      <SmallButton label="Re-acquire" icon="crosshair" onPress={reacquire} />
      {offersInputs && (
        <SmallButton
          label="Enter manually"
          shortLabel="Enter"
          icon="edit-3"
          onPress={enterManually}
        />
      )}
      <SmallButton
        label="Place on map"
        shortLabel="On map"
        icon="map-pin"
        onPress={() => {
          Keyboard.dismiss();
          startPlacing();
        }}
      />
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
  readonly isWide: boolean;
}

function PlaceInputs({ isWide }: LayoutProps) {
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
      <PlaceButtons />
    </View>
  );
}

/** For a record with no fix they stand above Save, where they are in sight on any screen. */
export function MissingPlaceInputs({ isWide }: LayoutProps) {
  const hasPlace = useDraft(({ place }) => place !== undefined);
  return useShowsPlaceInputs() && !hasPlace && <PlaceInputs isWide={isWide} />;
}

export function LocationCard({ isWide }: LayoutProps) {
  const { distanceUnit, coordinateFormat } = useSettings();
  const place = useDraft((draft) => draft.place);
  const isLooking = useOpenForm(({ locating }) => ["seeking", "refining"].includes(locating.state));
  if (useShowsPlaceInputs()) {
    return (
      place && (
        <View className={isWide ? "flex-[6]" : ""}>
          <PlaceInputs isWide={isWide} />
        </View>
      )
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
      <PlaceButtons offersInputs />
    </View>
  );
}
