/** Lets pending state be drawn before blocking work. It needs a timer: nothing renders between microtasks. */
export function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
