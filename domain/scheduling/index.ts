export * from "./dueCards";
export * from "./generateCards";
export * from "./gradeCard";
export { createReviewCard, getGrade, type Grade, scheduleReview } from "./scheduleReview";
export * from "./strength";
