import { findStem } from "../lexeme";
import { REGULAR_CONJUGATIONS } from "./conjugations";
import { IRREGULAR_CONJUGATIONS } from "./irregularConjugations";
import type { Conjugation, VoiceRows } from "./presentSystem";

type VerbKind = "active" | "deponent" | "impersonal";

type PresentPattern = {
  readonly conjugation: Conjugation;
  readonly kind: VerbKind;
  /** Of the infinitive and the first person; of the third person for an impersonal verb. */
  readonly endings: readonly string[];
};

export type PerfectStems = {
  readonly perfectStem?: string;
  readonly supineStem?: string;
  /** The stem before -ūrus, if a part gives it. */
  readonly futureStem?: string;
  /** The perfect is cited as participle and auxiliary: ausus sum, licitum est. */
  readonly hasCompoundPerfect?: boolean;
};

export type VerbStems = PerfectStems & {
  readonly conjugation: Conjugation;
  readonly kind: VerbKind;
  readonly presentStem: string;
};

function createPatterns(conjugation: Conjugation): PresentPattern[] {
  const createPattern = (kind: VerbKind, voice: VoiceRows, personIndex: number): PresentPattern => {
    const notations = [voice.infinitive, voice.present.split(" ")[personIndex]];
    return { conjugation, kind, endings: notations.map((notation) => notation.replace("-", "")) };
  };
  const patterns = [
    createPattern("active", conjugation.active, 0),
    createPattern("impersonal", conjugation.active, 2),
  ];
  if (conjugation.passive && conjugation.deponentClass) {
    patterns.push(createPattern("deponent", conjugation.passive, 0));
  }
  return patterns;
}

const PRESENT_PATTERNS = [
  ...REGULAR_CONJUGATIONS,
  ...Object.values(IRREGULAR_CONJUGATIONS),
].flatMap(createPatterns);

function parsePart(part: string, isPerfectPosition: boolean, kind: VerbKind): PerfectStems {
  const perfectEnding = kind === "impersonal" ? "it" : "ī";
  const compoundEnding = kind === "impersonal" ? "um est" : "us sum";
  if (part === "-") {
    return {};
  }
  if (part.endsWith(compoundEnding)) {
    return { supineStem: part.slice(0, -compoundEnding.length), hasCompoundPerfect: true };
  }
  if (isPerfectPosition) {
    if (part.endsWith(perfectEnding)) {
      return { perfectStem: part.slice(0, -perfectEnding.length) };
    }
    throw new Error(`perfect "${part}" must end in -${perfectEnding} or -${compoundEnding}`);
  }
  if (/[stx]ūrus$/.test(part)) {
    return { futureStem: part.slice(0, -"ūrus".length) };
  }
  if (/^\S+[stx]um$/.test(part)) {
    return { supineStem: part.slice(0, -"um".length) };
  }
  throw new Error(`"${part}" must be a supine in -um or a future participle in -ūrus`);
}

/** Parses the perfect and the parts after it. */
export function parsePerfectParts(parts: readonly string[], kind: VerbKind): PerfectStems {
  return parts.reduce<PerfectStems>(
    (stems, part, index) => Object.assign(stems, parsePart(part, index === 0, kind)),
    {}
  );
}

/** Infers the conjugation and the stems. Throws if the parts fit no conjugation. */
export function parsePrincipalParts(parts: readonly string[]): VerbStems {
  for (const { conjugation, kind, endings } of PRESENT_PATTERNS) {
    const presentStem = findStem(parts, endings);
    if (presentStem !== undefined && (conjugation.prefixPattern?.test(presentStem) ?? true)) {
      return { conjugation, kind, presentStem, ...parsePerfectParts(parts.slice(2), kind) };
    }
  }
  throw new Error("infinitive and present fit no conjugation");
}
