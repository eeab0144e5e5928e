/** What is wrong with each input, in words for the user. Empty when all is well. */
export type Problems<Input extends string = string> = { [input in Input]?: string };

export function firstProblem(problems: Problems): string | undefined {
  for (const input in problems) {
    if (problems[input] !== undefined) return problems[input];
  }
  return undefined;
}

/** The rule for every name and label: present once trimmed, and not too long. */
export function nameProblem(name: string, maxLength: number, label = "Name"): string | undefined {
  const { length } = name.trim();
  if (length === 0) return `${label} is required`;
  return length > maxLength ? `${label} must be at most ${maxLength} characters` : undefined;
}
