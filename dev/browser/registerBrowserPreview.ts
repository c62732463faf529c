import { registerRootComponent } from "expo";

import { registerApp } from "@/registerApp";
import { createApiClient } from "@/services/api";
import type { Services } from "@/services/types";

import { FakeReminders } from "../fakes/FakeReminders";
import { MascotGallery } from "../gallery";
import { applyScenario } from "../scenarios/applyScenario";
import { BrowserTabNavigator } from "./BrowserTabNavigator";
import { BrowserTimePicker } from "./BrowserTimePicker";
import { browserTokenStore } from "./browserTokenStore";

/** `?scenario=<name>` seeds a learner, `?api=<url>` sets the server, `?gallery` shows the mascot. */
export function registerBrowserPreview(deviceServices: Services): void {
  const query = new URLSearchParams(window.location.search);
  if (query.has("gallery")) {
    registerRootComponent(MascotGallery);
    return;
  }

  window.addEventListener("unhandledrejection", ignoreInterruptedPlayback);
  const services: Services = {
    ...deviceServices,
    dialogs: {
      requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    },
    reminders: new FakeReminders(),
    tokenStore: browserTokenStore,
    api: query.has("api") ? createApiClient(query.get("api")) : deviceServices.api,
  };
  registerApp(applyScenario(services, query.get("scenario")), {
    TabNavigator: BrowserTabNavigator,
    TimePicker: BrowserTimePicker,
  });
}

/** In a browser, expo-audio leaves the rejection unhandled when a clip replaces one that is loading. */
function ignoreInterruptedPlayback(event: PromiseRejectionEvent): void {
  const { reason } = event;
  if (
    reason instanceof DOMException &&
    reason.name === "AbortError" &&
    reason.message.includes("play()")
  ) {
    event.preventDefault();
  }
}
