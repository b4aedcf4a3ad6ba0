/** For conditions that only a bug can break. The message never holds the user's figures. */
export function assert(condition: unknown, message: string): asserts condition {
  if (!condition) throw new Error(`Broken invariant: ${message}`);
}
