import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

/** With no JIT, even the plainest checksum in JavaScript costs as much as parsing the text. */
export function sha256(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
