import Banner from "../../components/ui/Banner.jsx";
import {
  useNotificationPermission,
  useReminderPreferences,
} from "../../hooks/useReminderSettings.js";

/** Shown while the user wants reminders and the phone does not allow them. */
export default function PermissionBanner() {
  const { permission, enable } = useNotificationPermission();
  const [preferences] = useReminderPreferences();
  if (!permission || permission.granted || !preferences.is_enabled) return null;
  return (
    <Banner
      rounded
      icon="bell-off-outline"
      message="Reminders need notifications on this phone."
      action={{ label: permission.canAskAgain ? "Allow" : "Open settings", onPress: enable }}
    />
  );
}
