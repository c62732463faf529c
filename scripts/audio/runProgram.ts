import { execFile } from "node:child_process";

/** Runs `program` in `workingDirectory` and resolves to its stderr. */
export function runProgram(
  program: string,
  args: readonly string[],
  workingDirectory: string
): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(program, args, { cwd: workingDirectory }, (error, _stdout, stderr) => {
      if (error === null) {
        resolve(stderr);
      } else if (error.code === "ENOENT") {
        reject(new Error(`${program} is not on PATH; docs/audio.md lists the required packages`));
      } else {
        reject(new Error(`${program} exited with ${error.code ?? error.signal}: ${stderr.trim()}`));
      }
    });
  });
}
