import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeDevice } from "@/dev/fakes/fakeDevice";
import { course } from "@/services/course";

import { pressButton } from "../interactions";
import { renderApp } from "../renderApp";

const text = course.getChapterBody(8).text;

beforeEach(async () => {
  await renderApp(await createFakeDevice({ chapterId: 8 }), "/chapter/8/reading");
});

test("tapping a word shows its lemma, meaning and form", async () => {
  await pressButton("rīvum");

  expect(screen.getByTestId("gloss")).toHaveTextContent(
    /^rīvus rīvī m\.stream.*accusative singular$/
  );
});

test("shows the translation only on request", async () => {
  expect(screen.queryByText(text.sentences[0].en)).toBeNull();

  await pressButton("Show translation");

  expect(screen.getByText(text.sentences[0].en)).toBeOnTheScreen();
});

test("steps back to the previous sentence", async () => {
  await pressButton("Next sentence");
  await pressButton("Next sentence");
  await pressButton("Previous sentence");

  expect(screen.getByText(/^Sentence 2 of/)).toBeOnTheScreen();
});

test("answering the questions earns 5 XP", async () => {
  for (let index = 1; index < text.sentences.length; index++) {
    await pressButton("Next sentence");
  }
  await pressButton("On to the questions");
  for (const { options, answerIndex } of text.questions) {
    fireEvent.press(screen.getByRole("radio", { name: options[answerIndex].en }));
    await pressButton("Check");
    await pressButton("Continue");
  }

  expect(screen.getByLabelText("XP: +5")).toBeOnTheScreen();
});
