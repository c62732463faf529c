/** Renders the app icons and the splash image from the SVG sources in this directory. */
import { readFile } from "node:fs/promises";
import path from "node:path";

import { chromium, type Page } from "@playwright/test";

import { findChromium } from "../findChromium";

type ImageDefinition = {
  name: string;
  sourceFile: string;
  pixelSize: number;
  /** The square region of the source to render. */
  viewBox: string;
  /** A CSS background; the image is transparent without one. */
  background?: string;
};

const OUTPUT_DIRECTORY = path.join(__dirname, "../../assets/images");

// Android masks an adaptive icon to its central 66/108.
const IMAGES: ImageDefinition[] = [
  {
    name: "icon",
    sourceFile: "mascot.svg",
    pixelSize: 1024,
    viewBox: "18 -10 198 198",
    background: "repeating-conic-gradient(from 7.5deg, #2B6683 0 15deg, #327190 0 30deg)",
  },
  {
    name: "adaptive-foreground",
    sourceFile: "mascot.svg",
    pixelSize: 1024,
    viewBox: "-60 -57 360 360",
  },
  {
    name: "adaptive-monochrome",
    sourceFile: "silhouette.svg",
    pixelSize: 1024,
    viewBox: "-45 -78 330 330",
  },
  {
    name: "notification-icon",
    sourceFile: "silhouette.svg",
    pixelSize: 96,
    viewBox: "24 -12 192 192",
  },
  { name: "splash", sourceFile: "mascot.svg", pixelSize: 1024, viewBox: "0 6 240 240" },
];

async function renderImage(page: Page, image: ImageDefinition): Promise<void> {
  const source = await readFile(path.join(__dirname, image.sourceFile), "utf8");
  await page.setViewportSize({ width: image.pixelSize, height: image.pixelSize });
  await page.setContent(
    `<body style="margin: 0; background: ${image.background ?? "none"}">
      <svg style="display: block" viewBox="${image.viewBox}">${source}</svg>
    </body>`
  );
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${image.name}.png`),
    omitBackground: image.background === undefined,
  });
}

async function buildImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await renderImage(page, image);
    }
  } finally {
    await browser.close();
  }
}

void buildImages();
