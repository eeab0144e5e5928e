import { logError } from "../../errors";

const PATIENCE_MS = 2000;
const LONGEST_PAUSE_MS = 60_000;

/**
 * Gives the map its typeface. If that is slow or fails, the map goes ahead with `fallback`, and
 * gets the right one as soon as a later try brings it.
 */
export async function loadTypeface<Typeface>(
  load: () => Promise<Typeface | null>,
  fallback: () => Typeface | undefined,
  onTypeface: (typeface: Typeface | undefined) => void,
): Promise<void> {
  const timer = setTimeout(() => onTypeface(fallback()), PATIENCE_MS);
  for (let tries = 0; ; tries++) {
    try {
      const typeface = await load();
      if (!typeface) throw new Error("The file is not a font");
      clearTimeout(timer);
      return onTypeface(typeface);
    } catch (error) {
      if (tries === 0) logError("Loading the map's font", error);
      const pauseMs = 500 * 2 ** tries;
      if (pauseMs > LONGEST_PAUSE_MS) return;
      await new Promise((resume) => setTimeout(resume, pauseMs));
    }
  }
}
