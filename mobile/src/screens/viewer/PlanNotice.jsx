import { EMPTY_PIN_FILTER, getErrorMessage } from "@threadmark/domain";
import { StyleSheet } from "react-native";
import Banner from "../../components/ui/Banner.jsx";
import { SHADOWS, SPACING } from "../../styles/index.js";

function getNotice({
  pinList,
  addedPin,
  matchCount,
  isFiltered,
  canAdd,
  viewerRound,
  onAddHistory,
  onChangeFilter,
}) {
  if (addedPin) {
    const action = { label: "Add history", onPress: () => onAddHistory(addedPin) };
    return { tone: "success", icon: "check", title: `${addedPin.asset_ref} added`, action };
  }
  const retryAction = { label: "Retry", onPress: () => pinList.refresh() };
  if (pinList.status === "loading") return { icon: "map-marker-outline", message: "Loading pins" };
  if (pinList.status === "error") {
    return {
      tone: "danger",
      icon: "alert-circle-outline",
      title: "Pins not loaded.",
      message: getErrorMessage(pinList.error),
      action: retryAction,
    };
  }
  if (!pinList.isComplete) {
    return {
      tone: "warning",
      icon: "cloud-off-outline",
      message: "This drawing's pins are not on this phone yet.",
      action: retryAction,
    };
  }
  if (matchCount > 0 && viewerRound.round && canAdd) {
    const action = { label: "Carry on", onPress: viewerRound.resumeRound };
    return { icon: "play-circle-outline", title: "Round in progress", action };
  }
  if (matchCount > 0) return null;
  if (isFiltered) {
    const action = { label: "Clear filter", onPress: () => onChangeFilter(EMPTY_PIN_FILTER) };
    return { icon: "filter-off-outline", title: "No pins match.", action };
  }
  return {
    icon: "gesture-tap",
    title: "No pins yet.",
    message: canAdd && "Tap the plan to drop one.",
  };
}

/** Confirms a new pin, leads back to a round, or says why the plan lacks some or all of its pins. */
export default function PlanNotice(props) {
  const notice = getNotice(props);
  return notice && <Banner rounded tone="primary" style={styles.banner} {...notice} />;
}

const styles = StyleSheet.create({ banner: { marginBottom: SPACING.md, ...SHADOWS.control } });
