import { logError } from "./error-log";

const READ_ATTEMPTS = 3;

/** The device would not give a file. That says nothing about what the file holds. */
export class FailedRead extends Error {
  constructor() {
    super("The device's storage could not be read. Nothing was changed. Try again.");
  }
}

export async function readWithRetries<Value>(
  what: string,
  read: () => Promise<Value>,
): Promise<Value> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await read();
    } catch (error) {
      logError(`Reading ${what}`, error);
      if (attempt === READ_ATTEMPTS) throw new FailedRead();
    }
  }
}
