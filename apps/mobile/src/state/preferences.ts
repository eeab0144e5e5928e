import AsyncStorage from "@react-native-async-storage/async-storage";
import type { ZodType } from "zod";

/** A small value kept between runs. One that cannot be read counts as never set. */
export function preference<Value>(key: string, schema: ZodType<Value>) {
  return {
    async read(): Promise<Value | undefined> {
      try {
        return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ""));
      } catch {
        return undefined;
      }
    },
    write: (value: Value) => AsyncStorage.setItem(key, JSON.stringify(value)),
    remove: () => AsyncStorage.removeItem(key),
  };
}
