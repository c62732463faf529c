import { fireEvent, screen } from "@testing-library/react-native";

import { createFakeDevice } from "@/dev/fakes/fakeDevice";

import { layOutList } from "../layOutList";
import { advanceTimers, pressButton, typeText } from "../interactions";
import { renderApp } from "../renderApp";
import { storeChanges } from "../storedProgress";

async function searchWords(query) {
  await renderApp(await createFakeDevice({ chapterId: 3 }), "/words");
  await layOutList("word-list");
  typeText("Search words", query);
  await advanceTimers(300);
}

test("a search result opens the word's detail", async () => {
  await searchWords("amat");
  await pressButton(/^amāre/);

  expect(screen).toHavePathname("/word/amare");
});

test("a typo is matched after a pause", async () => {
  await searchWords("puelal");

  expect(screen.getByText("Did you mean one of these?")).toBeOnTheScreen();
});

test("a word of a later chapter gives the empty state", async () => {
  await searchWords("poculum");

  expect(screen.getByText("Not a trace")).toBeOnTheScreen();
});

test("Practise drills the filtered chapters", async () => {
  await searchWords("");
  await pressButton("All chapters");
  fireEvent.press(screen.getByRole("checkbox", { name: "Chapter 3" }));
  fireEvent.press(screen.getByRole("checkbox", { name: "Chapter 2" }));
  await pressButton("Show words");
  await pressButton("Practise");

  expect(screen).toHaveSearchParams({ kind: "practice", chapterIds: "2,3" });
});

test("the table shows only the cases introduced so far", async () => {
  await renderApp(await createFakeDevice({ chapterId: 2 }), "/word/rosa");

  expect(screen.getByLabelText("accusative: rosās")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^genitive/)).toBeNull();
});

test("the table of a deponent names no voice", async () => {
  await renderApp(await createFakeDevice({ chapterId: 75 }), "/word/hortari");
  await pressButton("infinitive");

  expect(screen.getByLabelText("present: hortārī")).toBeOnTheScreen();
});

test("the play button plays the word", async () => {
  const device = await createFakeDevice({ chapterId: 2 });
  await renderApp(device, "/word/rosa");
  await pressButton("Play pronunciation");

  expect(device.audioPlayer.playedWordIds).toEqual(["rosa"]);
});

test("a missing clip hides the play button", async () => {
  const device = await createFakeDevice({ chapterId: 2 });
  device.audioPlayer.missingWordIds.add("rosa");
  await renderApp(device, "/word/rosa");

  expect(screen.queryByRole("button", { name: "Play pronunciation" })).toBeNull();
});

test("the sound setting hides the play button", async () => {
  const device = await createFakeDevice({ chapterId: 2 });
  await storeChanges(device, {
    settings: [{ key: "sound", value: false, updatedAt: 1, writeId: "a" }],
  });
  await renderApp(device, "/word/rosa");

  expect(screen.queryByRole("button", { name: "Play pronunciation" })).toBeNull();
});

test("the filter omits a boss chapter, which has no words", async () => {
  await renderApp(await createFakeDevice({ chapterId: 9 }), "/words");

  await pressButton("All chapters");

  expect(screen.getByRole("checkbox", { name: "Chapter 9" })).toBeOnTheScreen();
  expect(screen.queryByRole("checkbox", { name: "Chapter 8" })).toBeNull();
});

test("a selection across a boss chapter is shown as a range", async () => {
  await renderApp(await createFakeDevice({ chapterId: 9 }), "/words");
  await pressButton("All chapters");

  fireEvent.press(screen.getByRole("checkbox", { name: "Chapter 7" }));
  fireEvent.press(screen.getByRole("checkbox", { name: "Chapter 9" }));
  await pressButton("Show words");

  expect(screen.getByRole("button", { name: "Chapters 7–9" })).toBeOnTheScreen();
});
