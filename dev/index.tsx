import "@expo/metro-runtime";

import { Platform } from "react-native";

import { registerApp } from "@/registerApp";
import { createDeviceServices } from "@/services/createDeviceServices";

import { registerBrowserPreview } from "./browser/registerBrowserPreview";
import { getDevelopmentApiUrl } from "./getDevelopmentApiUrl";
import { applyScenario } from "./scenarios/applyScenario";

const deviceServices = createDeviceServices(getDevelopmentApiUrl());

if (Platform.OS === "web") {
  registerBrowserPreview(deviceServices);
} else {
  registerApp(applyScenario(deviceServices, process.env.EXPO_PUBLIC_SCENARIO));
}
