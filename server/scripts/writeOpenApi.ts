import { writeFile } from "node:fs/promises";

import { generateOpenApiJson, OPENAPI_FILE } from "./openApi.ts";

await writeFile(OPENAPI_FILE, generateOpenApiJson());
