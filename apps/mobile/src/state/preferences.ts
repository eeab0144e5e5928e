import { FailedRead, logError, readWithRetries } from "@outcrop/mobile/errors";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ZodType } from "zod";

/**
 * A small value kept between runs. One that cannot be used counts as never set. One that the
 * device would not give is not written over, since it may be sound.
 */
export function preference<Value>(key: string, schema: ZodType<Value>) {
  let isUnread = false;
  return {
    async read(): Promise<Value | undefined> {
      isUnread = false;
      try {
        const text = await readWithRetries(key, () => AsyncStorage.getItem(key));
        return text === null ? undefined : schema.parse(JSON.parse(text));
      } catch (error) {
        isUnread = error instanceof FailedRead;
        if (!isUnread) logError(`Reading ${key}`, error);
        return undefined;
      }
    },
    async write(value: Value): Promise<void> {
      if (isUnread)
        throw new Error("The saved settings could not be read. Close the app and open it again.");
      await AsyncStorage.setItem(key, JSON.stringify(value));
    },
    isUnread: () => isUnread,
    remove: () => AsyncStorage.removeItem(key),
  };
}
