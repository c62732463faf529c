import { NativeTabNavigator } from "@/components/tab-navigator";
import { NativeTimePicker } from "@/components/time-picker";

import type { AppEnvironment } from "./types";

export const DEVICE_COMPONENTS: AppEnvironment["systemComponents"] = {
  TabNavigator: NativeTabNavigator,
  TimePicker: NativeTimePicker,
};
