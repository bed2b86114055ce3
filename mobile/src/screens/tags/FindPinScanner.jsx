import { useNavigation } from "@react-navigation/native";
import { canEditAnyPin, formatRoundProgress } from "@threadmark/domain";
import { useRound } from "../../hooks/useRound.js";
import { useSession } from "../../hooks/useSession.js";
import { useTags } from "../../hooks/useTags.js";
import { ROUTES } from "../../navigation/routeNames.js";
import { CHOOSE_PIN_ROUTE } from "./ChoosePinScreen.jsx";
import { RESTRICTED_NOTICE } from "./ScanNoticeSheet.jsx";
import TagReader from "./TagReader.jsx";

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

/** Scan-to-next: a match opens its History form in place of this screen. */
export function RoundScanner() {
  const { counts } = useRound();
  return <FindPinScanner isRound subtitle={counts && formatRoundProgress(counts)} />;
}

export default function FindPinScanner({ isRound = false, subtitle }) {
  const navigation = useNavigation();
  const { membership, isReadOnly } = useSession();
  const { findTag } = useTags();
  const canAttach = canEditAnyPin(membership) && !isReadOnly;

  function openPin({ site_id, drawing_id, pin_id }) {
    const params = { site_id, drawing_id, pin_id };
    // The user may have gone back while the lookup waited for the server.
    if (!navigation.isFocused()) return;
    if (isRound) navigation.replace(ROUTES.HistoryForm, { ...params, is_round: true });
    else navigation.navigate(ROUTES.PinDetail, params);
  }

  async function handleTag(scannedTag) {
    const { status, tag } = await findTag(scannedTag.code);
    if (status === "found") return openPin(tag);
    const attachAction = {
      label: "Attach to a pin",
      run: () => navigation.navigate(CHOOSE_PIN_ROUTE, scannedTag),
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
      subtitle={subtitle}
      submitLabel="Find pin"
      actions={[
        canAttach &&
          !isRound && {
            icon: "printer-outline",
            label: "Print labels",
            onPress: () => navigation.navigate(ROUTES.PrintLabels),
          },
      ]}
      onTag={handleTag}
    />
  );
}
