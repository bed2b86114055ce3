import { getCalendarDate, getErrorMessage } from "@threadmark/domain";
import { useContext } from "react";
import { FlatList, StyleSheet } from "react-native";
import Button from "../../components/ui/Button.jsx";
import FieldError from "../../components/inputs/FieldError.jsx";
import { ScreenLayoutContext } from "../../components/ui/screenLayout.js";
import { useToday } from "../../hooks/useClock.js";
import { useSession } from "../../hooks/useSession.js";
import { SPACING } from "../../styles/index.js";
import { formatMessageDay } from "./formatMessageDay.js";
import MessageBubble from "./MessageBubble.jsx";

/** `messages` is from `useThreadMessages`. The list is inverted, so it opens at the newest. */
export default function MessageList({ messages }) {
  const { rows, hasEarlier, earlierPage } = messages;
  const { timeZone } = useSession();
  const { bottomClearance } = useContext(ScreenLayoutContext);
  const today = useToday();
  const getDay = (message) =>
    message && getCalendarDate(message.received_at ?? message.created_at, timeZone);

  function renderItem({ item, index }) {
    const isFirstOfDay = getDay(item) !== getDay(rows[index + 1]);
    return (
      <MessageBubble
        message={item}
        dayLabel={isFirstOfDay ? formatMessageDay(getDay(item), today) : null}
      />
    );
  }

  const earlierControl = (
    <>
      <Button
        variant="text"
        label="Show earlier messages"
        loading={earlierPage.isRunning}
        onPress={() => earlierPage.run()}
      />
      {earlierPage.error && <FieldError message={getErrorMessage(earlierPage.error)} />}
    </>
  );

  return (
    <FlatList
      inverted
      testID="message-list"
      data={rows}
      renderItem={renderItem}
      initialNumToRender={12}
      keyboardShouldPersistTaps="handled"
      // With `inverted`, `paddingTop` is at the bottom of the screen.
      contentContainerStyle={[styles.content, { paddingTop: SPACING.gutter + bottomClearance }]}
      ListFooterComponent={hasEarlier ? earlierControl : null}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.gutter },
});
