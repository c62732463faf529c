import { defineConfig } from "vitest/config";

export default defineConfig({
  // Each worker holds up to two connection pools; PostgreSQL allows 100 connections by default.
  test: { include: ["test/**/*.test.ts"], maxWorkers: 2, testTimeout: 60_000, hookTimeout: 60_000 },
});
