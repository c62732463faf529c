import { assertNoErrors, runCommand } from "./commandLine";
import { compileCourse } from "./compileCourse";
import { createCourseExport } from "./courseExport";
import { readDiskFile } from "./source/yamlFile";

runCommand(() => {
  const { course, errors } = compileCourse(readDiskFile);
  assertNoErrors(errors);
  console.log(JSON.stringify(createCourseExport(course)));
});
