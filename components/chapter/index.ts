export { BossChapter } from "./BossChapter";
export { ChapterWords } from "./ChapterWords";
export { LessonChapter } from "./LessonChapter";
