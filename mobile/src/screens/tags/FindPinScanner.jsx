import { useNavigation } from "@react-navigation/native";
import { canEditAnyPin, formatRoundProgress } from "@threadmark/domain";
import { useRound } from "../../hooks/useRound.js";
import { useSession } from "../../hooks/useSession.js";
import { useTags } from "../../hooks/useTags.js";
import { ROUTES } from "../../navigation/routeNames.js";
import { CHOOSE_PIN_ROUTE } from "./ChoosePinScreen.jsx";
import { RESTRICTED_NOTICE } from "./ScanNoticeSheet.jsx";
import TagReader from "./TagReader.jsx";

const ALREADY_DONE_NOTICE = {
  icon: "check",
  tone: "primary",
  title: "Already done",
  message: "You have recorded this pin in this round.",
};

const NOTICES = {
  restricted: RESTRICTED_NOTICE,
  unknown: {
    icon: "tag-off-outline",
    tone: "primary",
    title: "Unknown tag",
    message: "No pin in your company has this tag.",
  },
  not_downloaded: {
    icon: "cloud-off-outline",
    title: "Not in your downloaded data",
    message:
      "You are offline, so this tag may be new or may be on a site that is not on this phone.",
  },
};

/** With `isRound`, a match opens its History form in place of this screen. */
export default function FindPinScanner({ isRound }) {
  const navigation = useNavigation();
  const { counts, findNextPin, isPinDone } = useRound();
  const isInRound = Boolean(isRound && counts);
  const { membership, isReadOnly } = useSession();
  const { findTag } = useTags();
  const canAttach = canEditAnyPin(membership) && !isReadOnly;

  function openPin({ site_id, drawing_id, pin_id }) {
    const params = { site_id, drawing_id, pin_id };
    // The user may have gone back while the lookup waited for the server.
    if (!navigation.isFocused()) return;
    if (isInRound) navigation.replace(ROUTES.HistoryForm, { ...params, is_round: true });
    else navigation.navigate(ROUTES.PinDetail, params);
  }

  async function handleTag(scannedTag) {
    const { status, tag } = await findTag(scannedTag.code);
    if (status === "found" && isInRound && isPinDone(tag.pin_id)) {
      const action = { label: "Inspect again", run: () => openPin(tag) };
      return { ...ALREADY_DONE_NOTICE, tag, action };
    }
    if (status === "found") return openPin(tag);
    const attachAction = {
      label: "Attach to a pin",
      run: () =>
        navigation.navigate(CHOOSE_PIN_ROUTE, {
          ...scannedTag,
          round_scope: isInRound ? findNextPin() : null,
        }),
    };
    return {
      ...NOTICES[status],
      tag: scannedTag,
      action: canAttach && status !== "restricted" ? attachAction : null,
    };
  }

  return (
    <TagReader
      title="Scan tag"
      subtitle={isInRound ? formatRoundProgress(counts) : undefined}
      submitLabel="Find pin"
      actions={[
        // A pin whose tag is missing or unreadable must not stop the round.
        isInRound && { label: "Nearest pin", onPress: () => openPin(findNextPin()) },
        canAttach &&
          !isInRound && {
            icon: "printer-outline",
            label: "Print labels",
            onPress: () => navigation.navigate(ROUTES.PrintLabels),
          },
      ]}
      onTag={handleTag}
    />
  );
}
