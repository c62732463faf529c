import "@expo/metro-runtime";

import { parseReleaseApiUrl } from "@/services/api";
import { createDeviceServices } from "@/services/createDeviceServices";

import { registerApp } from "./registerApp";

registerApp(createDeviceServices(parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL)));
