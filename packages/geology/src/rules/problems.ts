/** `invalid` is a value that is there but is unreadable or out of range. */
export type ProblemCode = "required" | "invalid" | "too-long" | "too-many" | "taken";

/** Code branches on `code`. The message is for the user. */
export interface Problem {
  readonly code: ProblemCode;
  readonly message: string;
}

/** What is wrong with each input. Empty when all is well. */
export type Problems<Input extends string = string> = { [input in Input]?: Problem };

export function firstProblem(problems: Problems): Problem | undefined {
  for (const input in problems) {
    if (problems[input] !== undefined) return problems[input];
  }
  return undefined;
}

/** The rule for every name and label: present once trimmed, and not too long. */
export function nameProblem(name: string, maxLength: number, label = "Name"): Problem | undefined {
  const { length } = name.trim();
  if (length === 0) return { code: "required", message: `${label} is required` };
  return length > maxLength
    ? { code: "too-long", message: `${label} must be at most ${maxLength} characters` }
    : undefined;
}

export function isWithin(value: unknown, least: number, most: number): boolean {
  return typeof value === "number" && value >= least && value <= most;
}
