import { createFfmpegArguments } from "../encoding";

test("maps each input to its own output", () => {
  const args = createFfmpegArguments([
    { inputFile: "a.f32", outputFile: "a.m4a" },
    { inputFile: "b.f32", outputFile: "b.m4a" },
  ]);

  expect(args.join(" ")).toMatch(/-i a\.f32 .* -i b\.f32 -map 0:a .* a\.m4a -map 1:a .* b\.m4a$/);
});
