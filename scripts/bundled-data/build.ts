import { mkdirSync } from "node:fs";

import { writeClipIndex } from "./writeClipIndex";
import { writeLicenses } from "./writeLicenses";

mkdirSync("generated", { recursive: true });
writeClipIndex("generated/clips.ts");
writeLicenses("generated/licenses.json");
