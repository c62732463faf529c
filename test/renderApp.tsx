import { renderRouter } from "expo-router/testing-library";

import { AppProvider, DEVICE_COMPONENTS } from "@/components/app-root";
import { createFakeServices, type FakeDevice } from "@/dev/fakes/fakeDevice";

import { advanceTimers } from "./interactions";

/** Launches the real routes on `device`. `renderRouter` turns on Jest's fake timers. */
export async function renderApp(device: FakeDevice, initialUrl = "/") {
  const services = createFakeServices(device);
  const environment = { services, systemComponents: DEVICE_COMPONENTS };

  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <AppProvider environment={environment}>{children}</AppProvider>,
  });
  await advanceTimers(100);
  return services;
}
