import { createDictionary } from "../dictionary/dictionary";
import { compileEntries, entriesSchema } from "../dictionary/entries";
import { loadFormSchedule } from "../dictionary/formSchedule";
import { type ContentError, formatError } from "../source/errors";
import { openSourceDirectory, readDiskFile } from "../source/yamlFile";
import type { Scope } from "../tokens/scope";

/** Entries by chapter, as `id: fields`. */
const WORDS = {
  1: {
    puella: "noun: puella, puellae f.",
    rosa: "noun: rosa, rosae f.",
    nauta: "noun: nauta, nautae m.",
    puer: "noun: puer, puerī m.",
    dominus: "noun: dominus, dominī m.",
    populus: "noun: populus, populī m.",
    amare: "verb: amāre, amō, amāvī, amātum",
    videre: "verb: vidēre, videō, vīdī, vīsum",
    habitare: "verb: habitāre, habitō, habitāvī, habitātum",
    esse: "verb: esse, sum, fuī, futūrus",
    non: "adv: nōn",
    sed: "conj: sed",
    "hic-here": "adv: hīc",
  },
  4: { tu: "pron: tū\n  early: tū", cur: "adv: cūr" },
  6: { "cum-with": "prep: cum + abl", ad: "prep: ad + acc", quoque: "adv: quoque" },
  10: { bonus: "adj: bonus, bona, bonum", bene: "adv: bene", enim: "conj: enim" },
  15: { homo: "noun: homō, hominis m.", vos: "pron: vōs" },
  29: { "cum-when": "conj: cum", qui: "pron: quī, quae, quod", "quod-because": "conj: quod" },
  35: { "hic-this": "pron: hic, haec, hoc" },
  78: { aliquis: "pron: aliquis, aliquid", donum: "noun: dōnum, dōnī n." },
};

/** Opens a directory that holds only `text`, under any file name. */
export function openFile(text: string | Uint8Array) {
  const errors: ContentError[] = [];
  const directory = openSourceDirectory(() => Buffer.from(text), errors, 1);
  const getErrors = () =>
    errors.map((error) => formatError(error).replace("content/chapters/001/", ""));
  return { directory, getErrors };
}

export function compileWords(text: string | Uint8Array, chapterId = 1, areNames = false) {
  const { directory, getErrors } = openFile(text);
  const file = directory.readYaml("words.yaml", entriesSchema);
  const words = file ? compileEntries(file.data, { file, path: [], chapterId, areNames }) : [];
  return { words, errors: getErrors() };
}

const courseDictionary = createDictionary(
  Object.entries(WORDS).flatMap(([chapterId, entries]) =>
    Object.entries(entries).flatMap(
      ([id, fields]) =>
        compileWords(`${id}:\n  ${fields}\n  de: Wort\n  en: word`, Number(chapterId)).words
    )
  )
);
const exemptDictionary = createDictionary(
  compileWords("Marcus:\n  name: Mārcus, Mārcī m.\n  de: Marcus", 1, true).words
);
const schedule = loadFormSchedule(openSourceDirectory(readDiskFile, []))!;

export function createScope(chapterId: number): Scope {
  return { chapterId, schedule, courseDictionary, exemptDictionary };
}

export function createReporter() {
  const errors: string[] = [];
  return { errors, report: (message: string) => void errors.push(message) };
}
