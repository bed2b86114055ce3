import { randomUUID } from "expo-crypto";
import * as library from "expo-notifications";
import { createLocalNotifications } from "./createLocalNotifications.js";
import { createPushGateway } from "./createPushGateway.js";

export function createReminderServices({ api }) {
  return {
    localNotifications: createLocalNotifications(library),
    pushGateway: createPushGateway({ library, api, createId: randomUUID }),
  };
}
