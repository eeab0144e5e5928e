import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Dimensions } from "react-native";
import type { TextFile } from "./export-files";

/** iOS knows a file's type by these. */
const TYPE_IDENTIFIERS: Readonly<Record<TextFile["mimeType"], string>> = {
  "text/csv": "public.comma-separated-values-text",
  "text/plain": "public.plain-text",
  "image/svg+xml": "public.svg-image",
};

async function share({ name, mimeType, text }: TextFile): Promise<void> {
  const outbox = new Directory(Paths.cache, "exports");
  outbox.create({ idempotent: true });
  const file = new File(outbox, name);
  await file.write(text);
  const { width, height } = Dimensions.get("window");
  await shareAsync(file.uri, {
    mimeType,
    UTI: TYPE_IDENTIFIERS[mimeType],
    dialogTitle: name,
    anchor: { x: width / 2, y: height / 2, width: 1, height: 1 },
  });
}

/** It takes one file, and refuses a second while it is open. A browser has none. */
export const openShareSheet: typeof share | undefined = share;
