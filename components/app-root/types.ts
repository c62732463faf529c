import type { ComponentType } from "react";

import type { TimePickerProps } from "@/components/time-picker";
import type { Services } from "@/services/types";

/** What an entry point passes to `registerApp`. */
export type AppEnvironment = {
  services: Services;
  /** The controls that the operating system draws. */
  systemComponents: {
    TabNavigator: ComponentType;
    TimePicker: ComponentType<TimePickerProps>;
  };
};
