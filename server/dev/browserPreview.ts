import cors from "cors";
import express, { type Express } from "express";

const BROWSER_PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** Wraps `app` in the CORS headers that the app's browser preview needs. A phone needs none. */
export function allowBrowserPreview(app: Express): Express {
  return express().use(cors({ origin: BROWSER_PREVIEW_ORIGIN }), app);
}
