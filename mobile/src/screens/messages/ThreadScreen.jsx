import { useIsFocused } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import ListStateView from "../../components/ui/ListStateView.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { usePinRecord } from "../../hooks/usePinRecord.js";
import { useSession } from "../../hooks/useSession.js";
import { useSite } from "../../hooks/useSite.js";
import { useThreadMessages } from "../../hooks/useThreadMessages.js";
import { useThreadReadMarker } from "../../hooks/useThreads.js";
import { ROUTES } from "../../navigation/routeNames.js";
import AppScreen from "../shared/AppScreen.jsx";
import MessageComposer from "./MessageComposer.jsx";
import MessageList from "./MessageList.jsx";
import MessageSkeleton from "./MessageSkeleton.jsx";

const EMPTY_PROPS = {
  icon: "message-text-outline",
  title: "No messages yet",
  message: "Messages stay on the record, and cannot be edited or deleted.",
};

/** The footer rides over the body with the keyboard, so the newest message must rise with it. */
function useKeyboardPaddingStyle() {
  const { height } = useReanimatedKeyboardAnimation();
  const { bottom } = useSafeAreaInsets();
  return useAnimatedStyle(() => ({ paddingBottom: Math.max(0, -height.value - bottom) }));
}

export default function ThreadScreen({ navigation, route }) {
  const { site_id, drawing_id, pin_id } = route.params;
  const { isReadOnly } = useSession();
  const siteName = useSite(site_id).site?.name;
  const { pin } = usePinRecord(route.params);
  const messages = useThreadMessages(route.params);
  const keyboardPaddingStyle = useKeyboardPaddingStyle();
  useThreadReadMarker(route.params, useIsFocused() && messages.isComplete);

  const pinAction = pin && {
    icon: "map-marker-outline",
    label: "Open pin",
    onPress: () =>
      navigation.navigate(ROUTES.PinDetail, { site_id, drawing_id, pin_id }, { pop: true }),
  };

  return (
    <AppScreen
      title={(pin_id ? pin?.asset_ref : siteName) ?? "Messages"}
      subtitle={pin_id ? siteName : "Site messages"}
      actions={[pinAction]}
      footer={!isReadOnly && <MessageComposer scope={route.params} />}
    >
      {messages.rows.length > 0 ? (
        <Animated.View style={[styles.fill, keyboardPaddingStyle]}>
          <MessageList messages={messages} />
        </Animated.View>
      ) : (
        <ScrollBody>
          <ListStateView
            list={messages}
            isEmpty
            empty={EMPTY_PROPS}
            skeleton={<MessageSkeleton />}
          />
        </ScrollBody>
      )}
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
