import { useNavigation } from "@react-navigation/native";
import { isStaff } from "@threadmark/domain";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import SectionHeading from "../../components/ui/SectionHeading.jsx";
import { useToday } from "../../hooks/useClock.js";
import { useDrafts } from "../../hooks/useDrafts.js";
import { combineLists } from "../../hooks/useList.js";
import { usePinPermissions } from "../../hooks/usePinActions.js";
import { usePinHistories } from "../../hooks/usePinHistories.js";
import { usePinTags } from "../../hooks/usePinTags.js";
import { useSession } from "../../hooks/useSession.js";
import { useCurrentTemplates } from "../../hooks/useTemplates.js";
import { ROUTES } from "../../navigation/routeNames.js";
import UploadRetryBanner from "../capture/UploadRetryBanner.jsx";
import DrawingExpiryBanner from "../credits/DrawingExpiryBanner.jsx";
import AppScreen from "../shared/AppScreen.jsx";
import DraftCard from "./DraftCard.jsx";
import HistoryCard from "./HistoryCard.jsx";
import PinNotices from "./PinNotices.jsx";
import PinSummaryCard from "./PinSummaryCard.jsx";
import { usePinMenu } from "./usePinMenu.jsx";

export default function PinDetail({ pin, pinList, hierarchy }) {
  const { building, floor, drawing } = hierarchy;
  const scope = { site_id: pin.site_id, drawing_id: pin.drawing_id };
  const navigation = useNavigation();
  const { membership, timeZone, isReadOnly } = useSession();
  const today = useToday();
  const { canChange, canAdd } = usePinPermissions(drawing);
  const histories = usePinHistories({ ...scope, pin_id: pin.id });
  const drafts = useDrafts(pin.id);
  // Stores the templates, so that a pin opened with a signal can be inspected without one.
  useCurrentTemplates();
  const tags = usePinTags({ ...scope, pin_id: pin.id });
  const { actions, menuItems, dialogs, restorePin, showOnPlan } = usePinMenu({ pin, canChange });

  const openRoute = (routeName, params) =>
    navigation.navigate(routeName, { ...scope, pin_id: pin.id, ...params });
  const canAddHistory = canAdd && !pin.archived;
  const canAddTask = isStaff(membership) && !isReadOnly && !pin.archived;
  // A pin that the server has not seen has no histories but those on this phone.
  const isComplete = histories.isComplete || !pin.received_at;
  const historyList = {
    ...combineLists(histories, pinList, tags),
    status: pin.received_at ? histories.status : "ready",
    error: histories.error,
  };

  const renderHistory = (history, index) => (
    <HistoryCard
      history={history}
      number={isComplete ? histories.rows.length - index : null}
      timeZone={timeZone}
      isFirst={index === 0}
      showsMedia={index === 0 || history.id === pin.last_history_id}
      onPress={() => openRoute(ROUTES.HistoryDetail, { history_id: history.id })}
    />
  );

  return (
    <AppScreen
      title={pin.asset_ref}
      subtitle={[building?.name, floor?.name].filter(Boolean).join(" · ")}
      actions={[
        ...actions,
        {
          icon: "message-text-outline",
          label: "Messages",
          onPress: () => openRoute(ROUTES.Thread),
        },
      ]}
      menuItems={menuItems}
      banner={!canAdd && <DrawingExpiryBanner drawing={drawing} />}
      footer={
        canAddHistory && (
          <ActionFooter>
            <Button icon="plus" label="Add history" onPress={() => openRoute(ROUTES.HistoryForm)} />
          </ActionFooter>
        )
      }
    >
      <ListBody
        list={historyList}
        rows={histories.rows}
        renderRow={renderHistory}
        header={
          <>
            <PinNotices
              pin={pin}
              onRestore={canChange ? restorePin : null}
              onOpenSyncQueue={() => navigation.navigate(ROUTES.SyncQueue)}
            />
            <PinSummaryCard
              pin={pin}
              drawing={drawing}
              today={today}
              onOpenPlan={showOnPlan}
              tags={tags}
              onAttachTag={canChange && !pin.archived ? () => openRoute(ROUTES.ScanTag) : null}
              onAddTask={canAddTask ? () => openRoute(ROUTES.TaskForm) : null}
            />
            <UploadRetryBanner media={histories.rows.flatMap((history) => history.media)} />
            <SectionHeading title="Histories" />
            {drafts.map((draft) => (
              <DraftCard
                key={draft.id}
                draft={draft}
                onPress={() => openRoute(ROUTES.HistoryForm, { draft_id: draft.id })}
              />
            ))}
          </>
        }
        footer={
          !isComplete &&
          histories.rows.length > 0 && (
            <Banner
              rounded
              icon="cloud-off-outline"
              message="Any earlier histories load when you are online."
            />
          )
        }
        empty={
          drafts.length === 0 && {
            compact: true,
            icon: "clipboard-text-outline",
            title: "No histories yet",
            message: canAddHistory
              ? "Add the first inspection to set this pin's status and due date."
              : "Inspections of this asset will appear here.",
          }
        }
      />
      {dialogs}
    </AppScreen>
  );
}
