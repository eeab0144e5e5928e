/** Work that can be put down and taken up again between its steps. */
export type Steps<Result> = Generator<void, Result, void>;

export function runSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
