import { registerRootComponent } from "expo";

import { registerApp } from "@/registerApp";
import type { Services } from "@/services/types";

import { FakeReminders } from "../fakes/FakeReminders";
import { MascotGallery } from "../gallery";
import { applyScenario } from "../scenarios/applyScenario";
import { BrowserTabNavigator } from "./BrowserTabNavigator";
import { BrowserTimePicker } from "./BrowserTimePicker";

/** `?scenario=<name>` opens a seeded learner and `?gallery` the mascot's poses. */
export function registerBrowserPreview(deviceServices: Services): void {
  const query = new URLSearchParams(window.location.search);
  if (query.has("gallery")) {
    registerRootComponent(MascotGallery);
    return;
  }

  const services: Services = {
    ...deviceServices,
    dialogs: {
      requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
    },
    reminders: new FakeReminders(),
  };
  registerApp(applyScenario(services, query.get("scenario")), {
    TabNavigator: BrowserTabNavigator,
    TimePicker: BrowserTimePicker,
  });
}
