import { useNavigation } from "@react-navigation/native";
import { formatRoundProgress } from "@threadmark/domain";
import { useRound } from "../../hooks/useRound.js";
import { ROUTES } from "../../navigation/routeNames.js";

function getSubmitLabel(round, isLastPin) {
  if (isLastPin) return "Submit and finish";
  return round.uses_scan ? "Submit and scan" : "Submit and next";
}

/**
 * Where the History form with `params` goes next. A pin of the round counts as done however its
 * form was opened; only with `is_round` does the form move on to another.
 */
export function useRoundNavigation({ site_id, drawing_id, pin_id, is_round }, onRoundFinish) {
  const navigation = useNavigation();
  const { round, counts, recordPin, isLastPin } = useRound();
  const isInRound = Boolean(is_round && round);

  // These replace the form, so that one draft is never open in two forms.
  const openScanner = () => navigation.popTo(ROUTES.ScanTag, { is_round: true });
  const openPlan = () =>
    navigation.popTo(ROUTES.DrawingViewer, {
      site_id,
      drawing_id,
      focus_pin_id: pin_id,
    });

  function moveOn(options) {
    const result = round && recordPin(pin_id, options);
    if (!isInRound) navigation.goBack();
    else if (!result.nextPin) onRoundFinish(result.counts);
    else if (round.uses_scan) openScanner();
    else navigation.replaceParams({ ...result.nextPin, is_round: true });
  }

  const skipPin = () => moveOn({ isSkipped: true });
  const menuItems = [
    { label: "Show on the plan", icon: "floor-plan", onPress: openPlan },
    { label: "Scan another tag", icon: "qrcode-scan", onPress: openScanner },
    {
      label: "Skip this pin",
      icon: "debug-step-over",
      description: "Nothing is recorded.",
      onPress: skipPin,
    },
  ];

  return {
    isInRound,
    progressText: isInRound ? formatRoundProgress(counts) : null,
    submitLabel: isInRound ? getSubmitLabel(round, isLastPin(pin_id)) : "Submit",
    menuItems: isInRound ? menuItems : [],
    completePin: () => moveOn(),
    skipPin,
    openPlan,
  };
}
