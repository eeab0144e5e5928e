import {
  DEFAULT_PROVIDERS,
  MAP_STYLES,
  templateProblem,
  type MapStyle,
} from "@outcrop/mobile/tiles";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { tileTemplateOf, useSettings } from "../../state/settings";
import { saveSetting } from "./save-setting";

type ByStyle = Partial<Record<MapStyle, string>>;

/** An address takes effect only when applied, so that no half-typed host is ever asked for tiles. */
export function useTileAddressesController() {
  const settings = useSettings();
  const navigation = useNavigation();
  const [typed, setTyped] = useState<ByStyle>({});
  const [problems, setProblems] = useState<ByStyle>({});
  const [leaving, setLeaving] = useState<{ readonly leave: () => void }>();

  const textOf = (style: MapStyle) => typed[style] ?? tileTemplateOf(settings, style);
  const isUnapplied = (style: MapStyle) => textOf(style).trim() !== tileTemplateOf(settings, style);
  const unapplied = MAP_STYLES.filter(isUnapplied);
  usePreventRemove(unapplied.length > 0, ({ data }) =>
    setLeaving({ leave: () => navigation.dispatch(data.action) }),
  );

  /** Saves those that are sound, and says whether all were. */
  function apply(styles: readonly MapStyle[], addressOf = textOf): boolean {
    const [texts, found, tileTemplates] = [
      { ...typed },
      { ...problems },
      { ...settings.tileTemplates },
    ];
    for (const style of styles) {
      const address = (texts[style] = addressOf(style).trim());
      found[style] = templateProblem(address);
      if (!found[style])
        tileTemplates[style] = address === DEFAULT_PROVIDERS[style].template ? undefined : address;
    }
    setTyped(texts);
    setProblems(found);
    void saveSetting({ tileTemplates });
    return styles.every((style) => !found[style]);
  }

  return {
    addresses: MAP_STYLES.map((style) => {
      const { name, template } = DEFAULT_PROVIDERS[style];
      return {
        label: `${name} tile address`,
        text: textOf(style),
        problem: isUnapplied(style) ? problems[style] : undefined,
        onType: (text: string) => setTyped({ ...typed, [style]: text }),
        onApply: isUnapplied(style) ? () => apply([style]) : undefined,
        onReset: textOf(style) === template ? undefined : () => apply([style], () => template),
      };
    }),
    /** Asked on the way out, while an address is typed and not applied. */
    question: leaving && {
      stay: () => setLeaving(undefined),
      discard: leaving.leave,
      apply: () => (apply(unapplied) ? leaving.leave() : setLeaving(undefined)),
    },
  };
}
