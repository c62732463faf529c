import { applyHighPass } from "../filters";
import { balanceVowels, limitPeaks, measureLoudness, normalizeLoudness } from "../level";
import { measureRmsDb } from "../signal";

function createSine(frequencyHz, amplitude) {
  return new Float32Array(22_050).map(
    (_, index) => amplitude * Math.sin((2 * Math.PI * frequencyHz * index) / 22_050)
  );
}

test("measures a full-scale 997 Hz sine within 0.1 LU of the -3.01 LUFS reference", () => {
  expect(Math.abs(measureLoudness(createSine(997, 1)) + 3.01)).toBeLessThan(0.1);
});

test.each([
  [15, -24.1],
  [60, -3],
  [1000, 0],
])("the 60 Hz high-pass changes %d Hz by %d dB", (frequencyHz, expectedDb) => {
  const filtered = applyHighPass(createSine(frequencyHz, Math.SQRT2), 60);

  expect(measureRmsDb(filtered)).toBeCloseTo(expectedDb, 0);
});

test("normalizes to -19 LUFS", () => {
  expect(measureLoudness(normalizeLoudness(createSine(440, 0.01)))).toBeCloseTo(-19);
});

test("rejects a silent signal", () => {
  expect(() => normalizeLoudness(new Float32Array(100))).toThrow("Cannot normalize silence");
});

test("raises a weak stressed vowel to 4 dB above an unstressed one", () => {
  const samples = new Float32Array(6615).fill(0.1).fill(0.8, 3000);

  const balanced = balanceVowels(samples, [
    { startMs: 0, endMs: 100, isStressed: true },
    { startMs: 200, endMs: 300, isStressed: false },
  ]);

  expect(20 * Math.log10(balanced[1000] / balanced[5500])).toBeCloseTo(4);
});

test("limits a spike to -4 dB", () => {
  const samples = new Float32Array(1000).fill(0.25).fill(2, 500, 501);

  expect(20 * Math.log10(limitPeaks(samples)[500])).toBeCloseTo(-4);
});

test("does not attenuate samples 5 ms from a spike", () => {
  const limited = limitPeaks(new Float32Array(1000).fill(0.25).fill(2, 500, 501));

  expect([limited[390], limited[610]]).toEqual([0.25, 0.25]);
});
