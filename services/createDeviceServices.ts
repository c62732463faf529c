import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { createDeviceAudioPlayer } from "./audio/createDeviceAudioPlayer";
import { course } from "./course";
import { deviceDialogs } from "./dialogs/deviceDialogs";
import { getDeviceLanguage } from "./getDeviceLanguage";
import { deviceHaptics } from "./haptics/deviceHaptics";
import { deviceReminders } from "./reminders/deviceReminders";
import { ProgressRepository } from "./storage";
import type { Services } from "./types";

export function createDeviceServices(): Services {
  return {
    course,
    progressRepository: new ProgressRepository(AsyncStorage, getDeviceLanguage()),
    audioPlayer: createDeviceAudioPlayer(),
    dialogs: deviceDialogs,
    haptics: deviceHaptics,
    reminders: deviceReminders,
    getTime: () => Date.now(),
    getRandom: Math.random,
    createId: randomUUID,
  };
}
