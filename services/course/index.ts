import { type Course, createCourse } from "@/domain/course";
import { courseSource } from "@/generated/course";

/** The bundled course. `npm run content:build` generates its data. */
export const course: Course = createCourse(courseSource);
