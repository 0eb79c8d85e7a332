/** Runs `steps` in order, continuing after a failure, then rejects with the first error if there was one. */
export async function runAllSteps(steps: (() => unknown)[]): Promise<void> {
  const errors: unknown[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
