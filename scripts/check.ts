/** Prints a claim, and makes the script fail if it does not hold. */
export function check(holds: boolean, claim: string): void {
  console.log(`${holds ? 'ok' : 'FAILED'}: ${claim}`);
  if (!holds) process.exitCode = 1;
}
