import { useNavigation } from "@react-navigation/native";
import { formatDateTime, formatTime, getCalendarDate } from "@threadmark/domain";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "../../components/ui/AppText.jsx";
import Button from "../../components/ui/Button.jsx";
import { useSession } from "../../hooks/useSession.js";
import { ROUTES } from "../../navigation/routeNames.js";
import { RADIUS, SPACING, useAppTheme } from "../../styles/index.js";
import SyncStateBadge from "../shared/SyncStateBadge.jsx";
import MessageAttachment from "./MessageAttachment.jsx";

/** A message stands where it arrived, so one that waited for a signal says when it was written. */
function formatWrittenTime({ created_at, received_at = created_at }, timeZone) {
  const writtenAt = created_at < received_at ? created_at : received_at;
  const isSameDay = getCalendarDate(writtenAt, timeZone) === getCalendarDate(received_at, timeZone);
  return isSameDay
    ? formatTime(writtenAt, timeZone)
    : `Written ${formatDateTime(writtenAt, timeZone)}`;
}

function MessageBubble({ message, dayLabel }) {
  const navigation = useNavigation();
  const { user, timeZone } = useSession();
  const { colors, tones } = useAppTheme();
  const isOwn = message.created_by === user.id;
  const authorName = message.created_by_name;
  const bubbleColors = isOwn
    ? { backgroundColor: tones.primary.tint, borderColor: tones.primary.border }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <View>
      {dayLabel && (
        <AppText variant="captionStrong" tone="secondary" role="heading" style={styles.day}>
          {dayLabel}
        </AppText>
      )}
      <View
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.others,
          message.attachment_path && styles.withPhoto,
          bubbleColors,
        ]}
      >
        {!isOwn && Boolean(authorName) && (
          <AppText variant="captionStrong" tone="primary">
            {authorName}
          </AppText>
        )}
        {message.attachment_path && (
          <MessageAttachment
            path={message.attachment_path}
            title={isOwn ? "Your photo" : `Photo from ${authorName ?? "a colleague"}`}
          />
        )}
        {message.body !== "" && <AppText selectable>{message.body}</AppText>}
        <View style={styles.status}>
          <SyncStateBadge syncState={message.sync_state} />
          <AppText variant="caption" tone="secondary">
            {formatWrittenTime(message, timeZone)}
          </AppText>
        </View>
      </View>
      {message.sync_state === "failed" && (
        <Button
          variant="text"
          tone="danger"
          label="Retry or discard"
          style={styles.review}
          onPress={() => navigation.navigate(ROUTES.SyncQueue)}
        />
      )}
    </View>
  );
}

export default memo(MessageBubble);

const styles = StyleSheet.create({
  day: { alignSelf: "center", marginTop: SPACING.sm, marginBottom: SPACING.md },
  bubble: {
    maxWidth: "85%",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  withPhoto: { width: 280 },
  own: { alignSelf: "flex-end", borderBottomRightRadius: SPACING.xs },
  others: { alignSelf: "flex-start", borderBottomLeftRadius: SPACING.xs },
  review: { alignSelf: "flex-end" },
  status: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.sm,
  },
});
