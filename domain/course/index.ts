export { createCourse } from "./createCourse";
export { getFormChapterId, selectsTags, selectsWord } from "./formScope";
export type * from "./types";
