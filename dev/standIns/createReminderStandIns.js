import { createLocalNotifications } from "@threadmark/mobile/src/services/createLocalNotifications.js";
import { createFakePush } from "../fakePush.js";
import { createNotificationsStandIn } from "./createNotificationsStandIn.js";

export function createReminderStandIns() {
  const notifications = createNotificationsStandIn();
  const { controls: pushControls, ...pushGateway } = createFakePush();
  return {
    localNotifications: createLocalNotifications(notifications.library),
    pushGateway,
    reminderControls: { ...notifications.controls, ...pushControls },
  };
}
