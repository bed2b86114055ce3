import { recentNotificationsQuery } from "@threadmark/api";
import { formatDateTime, getErrorMessage, REMINDER_OPTIONS } from "@threadmark/domain";
import { orderBy } from "es-toolkit";
import { StyleSheet, View } from "react-native";
import SelectField from "../../components/inputs/SelectField.jsx";
import SwitchRow from "../../components/inputs/SwitchRow.jsx";
import Button from "../../components/ui/Button.jsx";
import Card from "../../components/ui/Card.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import SectionHeading from "../../components/ui/SectionHeading.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useList } from "../../hooks/useList.js";
import {
  useNotificationPermission,
  useReminderPreferences,
} from "../../hooks/useReminderSettings.js";
import { useSession } from "../../hooks/useSession.js";
import { SPACING } from "../../styles/index.js";
import AppScreen from "../shared/AppScreen.jsx";
import { TASK_ROUTES } from "./routeNames.js";

const EMPTY_STATE = {
  compact: true,
  icon: "bell-outline",
  title: "No reminders yet",
  message: "Set a reminder on a task. It is listed here once its time comes.",
};

function PermissionCard() {
  const { permission, enable } = useNotificationPermission();
  if (!permission) return null;
  if (permission.granted) {
    return (
      <ListRow
        icon="bell-check-outline"
        iconTone="success"
        title="Notifications are allowed"
        subtitle="Change this in your phone's settings."
      />
    );
  }
  return (
    <Card padded={false}>
      <ListRow
        plain
        icon="bell-off-outline"
        iconTone="warning"
        title="Notifications are off"
        subtitle="Threadmark uses them only to remind you of your tasks."
      />
      <View style={styles.action}>
        <Button
          compact
          label={permission.canAskAgain ? "Allow notifications" : "Open settings"}
          onPress={enable}
        />
      </View>
    </Card>
  );
}

export default function NotificationSettingsScreen({ navigation }) {
  const { company, timeZone } = useSession();
  const showToast = useToast();
  const [preferences, changePreferences] = useReminderPreferences();
  const notifications = useList(recentNotificationsQuery);
  const handleChange = (changes) =>
    changePreferences(changes).catch((error) => showToast(getErrorMessage(error)));

  const header = (
    <>
      <PermissionCard />
      <Card>
        <SwitchRow
          label="Task reminders"
          description={`On this phone, for ${company.name}`}
          value={preferences.is_enabled}
          onChange={(is_enabled) => handleChange({ is_enabled })}
        />
        <SelectField
          label="Reminder on new tasks"
          options={REMINDER_OPTIONS}
          value={preferences.default_offset_min}
          onChange={(default_offset_min) => handleChange({ default_offset_min })}
        />
      </Card>
      <SectionHeading title="Recent reminders" />
    </>
  );

  return (
    <AppScreen title="Notifications">
      <ListBody
        list={notifications}
        rows={orderBy(notifications.rows, ["created_at"], ["desc"])}
        header={header}
        empty={EMPTY_STATE}
        renderRow={({ title, created_at, task_id }) => (
          <ListRow
            icon="bell-outline"
            title={title}
            subtitle={formatDateTime(created_at, timeZone)}
            onPress={() => navigation.navigate(TASK_ROUTES.TaskDetail, { task_id })}
          />
        )}
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
