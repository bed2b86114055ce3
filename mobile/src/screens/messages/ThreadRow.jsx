import { getLocalDateTime } from "@threadmark/domain";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import CountBadge from "../../components/ui/CountBadge.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useSession } from "../../hooks/useSession.js";
import { SPACING } from "../../styles/index.js";
import { formatMessageDay } from "./formatMessageDay.js";

export default function ThreadRow({ thread, today, onPress }) {
  const { user, timeZone } = useSession();
  const { author_id, author_name, preview } = thread.last_message;
  const { date, time } = getLocalDateTime(thread.last_message_at, timeZone);
  const isUnread = thread.unread_count > 0;
  const lastMessage = `${author_id === user.id ? "You" : author_name}: ${preview || "Photo"}`;

  return (
    <ListRow
      icon={thread.pin_id ? "map-marker-outline" : "office-building-outline"}
      title={thread.title}
      accessibilityLabel={[thread.title, isUnread && `${thread.unread_count} unread`, lastMessage]
        .filter(Boolean)
        .join(", ")}
      trailing={
        <AppText
          variant={isUnread ? "captionStrong" : "caption"}
          tone={isUnread ? "primary" : "secondary"}
        >
          {date === today ? time : formatMessageDay(date, today)}
        </AppText>
      }
      onPress={onPress}
    >
      <View style={styles.preview}>
        <View style={styles.text}>
          {Boolean(thread.subtitle) && (
            <AppText variant="caption" tone="secondary" numberOfLines={1}>
              {thread.subtitle}
            </AppText>
          )}
          <AppText variant="caption" tone={isUnread ? "default" : "secondary"} numberOfLines={2}>
            {lastMessage}
          </AppText>
        </View>
        <CountBadge count={thread.unread_count} tone="primary" />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, marginTop: -6 },
  text: { flex: 1, gap: 2 },
});
