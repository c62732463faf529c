import { compileExamples } from "../chapter/examples";
import { compileProse } from "../chapter/prose";
import { compileText } from "../chapter/text";
import { createReporter, createScope, openFile } from "./fixtures";

describe("examples", () => {
  function compileRosaExample(...lines: string[]) {
    const scope = createScope(2);
    const { directory, getErrors } = openFile(`rosa: |\n  ${lines.join("\n  ")}\n`);
    const examples = compileExamples(
      directory,
      [scope.courseDictionary.wordsById.get("rosa")!],
      scope
    );
    return { example: examples.rosa, errors: getErrors() };
  }

  test("locates the word in its example", () => {
    expect(
      compileRosaExample("Puella(nom) rosam amat.", "Satz", "Sentence").example.wordRange
    ).toEqual([7, 12]);
  });

  test("sets the quotes of each language", () => {
    expect(
      compileRosaExample('"Rosa!"', 'Er ruft: "Rose!"', "\"It's the girls' rose!\"").example
    ).toMatchObject({
      la: "“Rosa!”",
      de: "Er ruft: „Rose!“",
      en: "“It’s the girls’ rose!”",
    });
  });

  test("reports an example without its word", () => {
    expect(compileRosaExample("Puella amat.", "Satz", "Sentence").errors).toEqual([
      "examples.yaml:2: the example does not contain rosa",
    ]);
  });

  test("reports a missing translation", () => {
    expect(compileRosaExample("Rosa est.", "Satz").errors).toContain(
      'examples.yaml:2: expected 3 lines (Latin, German translation, English translation) in a "|" block, found 2'
    );
  });
});

describe("grammar prose", () => {
  function compileMarkdown(markdown: string) {
    const { errors, report } = createReporter();
    return { html: compileProse(markdown, "en", createScope(1), () => report), errors };
  }

  test("converts Markdown to HTML", () => {
    expect(compileMarkdown("The **object**\nis:\n\n- *ros**am***\n").html).toBe(
      "<p>The <strong>object</strong> is:</p><ul><li><em>ros<strong>am</strong></em></li></ul>"
    );
  });

  test("checks the macra of Latin in italics, and skips endings", () => {
    expect(compileMarkdown(`${"word ".repeat(80)} *-ārum* in *rosarum*`).errors).toEqual([
      '"rosarum" in italics: wrong macra or spelling; write "rosārum" (rosa, chapter 1)',
    ]);
  });

  test("reports prose that is too short", () => {
    expect(compileMarkdown("Too short.").errors).toEqual(["expected 80 to 200 words, found 2"]);
  });

  test("reports raw HTML", () => {
    expect(compileMarkdown("A <br> break").errors).toContain(
      '"<br>": Markdown of type html is not supported'
    );
  });
});

describe("texts", () => {
  function compileStory(
    glosses: string,
    latin: string,
    options = "+ Ja | Yes\n  - Nein | No\n  - Nie | Never"
  ) {
    const sentences = `  ${latin}\n  Satz\n  Sentence\n\n`.repeat(7);
    const { directory, getErrors } = openFile(
      `title: Rosa | Die Rose | The rose\n${glosses}\nquestions: |\n  Frage? | Question?\n  ${options}\nsentences: |\n${sentences}`
    );
    return { text: compileText(directory, createScope(8))?.text, errors: getErrors() };
  }

  test("gives each token its offset", () => {
    expect(
      compileStory("", '"Rosae(gen), puer!"').text?.sentences[0].tokens.map(({ start }) => start)
    ).toEqual([1, 8]);
  });

  test("allows a later word that is glossed", () => {
    expect(compileStory("laterWords: [homo]", "Homō amat.").errors).toEqual([]);
  });

  test("reports a gloss that duplicates a course word", () => {
    const glosses = "glosses:\n  bene-well: {adv: bene, de: gut, en: well}";

    expect(compileStory(glosses, "Puer amat.").errors).toEqual([
      "text.yaml:3: bene-well duplicates the word bene; list that id under laterWords",
    ]);
  });

  test("reports a sixth glossed word", () => {
    expect(
      compileStory("laterWords: [homo, bonus, bene, enim, vos, qui]", "Homō amat.").errors
    ).toEqual(["text.yaml:1: expected 0 to 5 glossed words, found 6"]);
  });

  test("keeps the answer index on the right option after shuffling", () => {
    const { options, answerIndex } = compileStory("", "Puer amat.").text!.questions[0];

    expect(options[answerIndex]).toEqual({ de: "Ja", en: "Yes" });
  });

  test("reports a question with two right options", () => {
    expect(
      compileStory("", "Puer amat.", "+ Ja | Yes\n  + Nein | No\n  - Nie | Never").errors
    ).toEqual(['text.yaml:4: expected 1 option marked "+", found 2']);
  });
});
