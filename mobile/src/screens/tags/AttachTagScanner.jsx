import { useNavigation } from "@react-navigation/native";
import { canEditPins, formatCount, getErrorMessage } from "@threadmark/domain";
import { useState } from "react";
import Button from "../../components/ui/Button.jsx";
import ListStateView from "../../components/ui/ListStateView.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { usePinRecord } from "../../hooks/usePinRecord.js";
import { usePinTags } from "../../hooks/usePinTags.js";
import { useSession } from "../../hooks/useSession.js";
import { useTags } from "../../hooks/useTags.js";
import { ROUTES } from "../../navigation/routeNames.js";
import AppScreen from "../shared/AppScreen.jsx";
import PinTagsSheet from "./PinTagsSheet.jsx";
import { RESTRICTED_NOTICE } from "./ScanNoticeSheet.jsx";
import TagReader from "./TagReader.jsx";

const TITLE = "Attach tag";

function getRefusalCode({ pin, membership, isReadOnly }) {
  if (!pin) return "not_found";
  if (isReadOnly) return "subscription_lapsed";
  if (pin.archived) return "tag_pin_archived";
  return canEditPins(membership, pin) ? null : "permission_denied";
}

export default function AttachTagScanner({ site_id, drawing_id, pin_id }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const session = useSession();
  const { findTag, findAssetRef, attachTag } = useTags();
  const { pin, list: pinList } = usePinRecord({ site_id, drawing_id, pin_id });
  const pinTags = usePinTags({ site_id, drawing_id, pin_id }).rows;
  const [isShowingTags, setIsShowingTags] = useState(false);
  const refusalCode = getRefusalCode({ pin, ...session });

  function finishWith(message) {
    showToast(message);
    if (navigation.isFocused()) navigation.goBack();
  }

  async function attachAndFinish(tag) {
    await attachTag(pin, tag);
    finishWith(`Tag ${tag.pin_id ? "moved" : "attached"} to ${pin.asset_ref}`);
  }

  async function handleTag(scannedTag) {
    const { status, tag } = await findTag(scannedTag.code);
    if (status === "restricted") return { ...RESTRICTED_NOTICE, tag: scannedTag };
    if (status !== "found") return attachAndFinish(scannedTag);
    if (tag.pin_id === pin_id) return finishWith(`This tag is already on ${pin.asset_ref}`);
    const assetRef = (await findAssetRef(tag)) ?? "another pin";
    return {
      tag,
      icon: "swap-horizontal",
      title: "Move the tag?",
      message: `This tag is on ${assetRef}. Moving it to ${pin.asset_ref} takes it off ${assetRef}.`,
      action: { label: "Move tag", run: () => attachAndFinish(tag) },
    };
  }

  if (refusalCode) {
    const empty = {
      icon: "tag-off-outline",
      title: "No tag can be attached",
      message: getErrorMessage({ code: refusalCode }),
    };
    return (
      <AppScreen title={TITLE}>
        <ScrollBody>
          <ListStateView list={pinList} isEmpty empty={empty} />
        </ScrollBody>
      </AppScreen>
    );
  }

  const printAction = {
    icon: "printer-outline",
    label: "Print a label",
    onPress: () => navigation.navigate(ROUTES.PrintLabels, { site_id, drawing_id, pin_id }),
  };

  return (
    <TagReader
      title={TITLE}
      subtitle={pin.asset_ref}
      submitLabel="Attach"
      actions={[printAction]}
      summary={
        pinTags.length > 0 && (
          <Button
            variant="text"
            icon="tag-outline"
            label={`${formatCount(pinTags.length, "tag")} on this pin`}
            onPress={() => setIsShowingTags(true)}
          />
        )
      }
      isPaused={isShowingTags}
      onTag={handleTag}
    >
      {isShowingTags && (
        <PinTagsSheet pin={pin} tags={pinTags} onDismiss={() => setIsShowingTags(false)} />
      )}
    </TagReader>
  );
}
