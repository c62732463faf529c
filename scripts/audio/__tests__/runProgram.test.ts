import { runProgram } from "../runProgram";

test("returns the stderr of a successful program", async () => {
  await expect(runProgram(process.execPath, ["-e", "console.error('warning')"], ".")).resolves.toBe(
    "warning\n"
  );
});

test("reports the exit code and stderr of a failed program", async () => {
  const args = ["-e", "console.error('invalid input'); process.exit(3)"];

  await expect(runProgram(process.execPath, args, ".")).rejects.toThrow(
    "exited with 3: invalid input"
  );
});

test("names a program that is not installed", async () => {
  await expect(runProgram("passus-missing-program", [], ".")).rejects.toThrow(
    "passus-missing-program is not on PATH"
  );
});
