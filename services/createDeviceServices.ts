import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { createApiClient } from "./api";
import { createDeviceAudioPlayer } from "./audio/createDeviceAudioPlayer";
import { course } from "./course";
import { deviceDialogs } from "./dialogs/deviceDialogs";
import { getDeviceLanguage } from "./getDeviceLanguage";
import { deviceHaptics } from "./haptics/deviceHaptics";
import { deviceNetworkMonitor } from "./network/deviceNetworkMonitor";
import { deviceReminders } from "./reminders/deviceReminders";
import { ProgressRepository, ResponseCache } from "./storage";
import { deviceTokenStore } from "./token-store/deviceTokenStore";
import type { Services } from "./types";

export function createDeviceServices(apiUrl: string | null): Services {
  return {
    course,
    progressRepository: new ProgressRepository(AsyncStorage, getDeviceLanguage()),
    responseCache: new ResponseCache(AsyncStorage),
    api: createApiClient(apiUrl),
    tokenStore: deviceTokenStore,
    networkMonitor: deviceNetworkMonitor,
    audioPlayer: createDeviceAudioPlayer(),
    dialogs: deviceDialogs,
    haptics: deviceHaptics,
    reminders: deviceReminders,
    getTime: () => Date.now(),
    getRandom: Math.random,
    createId: randomUUID,
  };
}
