import "@expo/metro-runtime";

import { createDeviceServices } from "@/services/createDeviceServices";

import { registerApp } from "./registerApp";

registerApp(createDeviceServices());
