/* For Node. The app uses the twins of this file. */
import { createHash } from "node:crypto";

/** Of the text as UTF-8, in lower-case hex. */
export async function sha256(text: string): Promise<string> {
  return createHash("sha256").update(text).digest("hex");
}
