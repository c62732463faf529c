/** Prints one measured target. A missed target makes the process exit with status 1. */
export function printTarget(isMet: boolean, description: string): void {
  console.log(`${isMet ? "ok    " : "MISSED"} ${description}`);
  if (!isMet) {
    process.exitCode = 1;
  }
}
