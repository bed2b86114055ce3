import { formatDateTime, getErrorMessage } from "@threadmark/domain";
import { partition } from "es-toolkit";
import { useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import MenuSheet from "../../components/dialogs/MenuSheet.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useAction } from "../../hooks/useAction.js";
import { useToday } from "../../hooks/useClock.js";
import { useDrafts } from "../../hooks/useDrafts.js";
import { useNetworkStatus } from "../../hooks/useNetworkStatus.js";
import { useSession } from "../../hooks/useSession.js";
import { useSyncQueue } from "../../hooks/useSyncQueue.js";
import { ROUTES } from "../../navigation/routeNames.js";
import AppScreen from "../shared/AppScreen.jsx";
import { formatTimeOrDate } from "../shared/formatTimeOrDate.js";
import TagConflictDialog from "../tags/TagConflictDialog.jsx";
import QueueItemRow from "./QueueItemRow.jsx";
import QueueSummaryCard from "./QueueSummaryCard.jsx";

const DRAFTS_TITLE = "Drafts";

export default function SyncQueueScreen({ navigation }) {
  const queue = useSyncQueue();
  const drafts = useDrafts();
  const { timeZone } = useSession();
  const today = useToday();
  const { isOnline } = useNetworkStatus();
  const showToast = useToast();
  const syncing = useAction(queue.syncNow);
  const discarding = useAction(queue.discardItem);
  const [menuItem, setMenuItem] = useState(null);
  const [itemToDiscard, setItemToDiscard] = useState(null);

  const [failedItems, waitingItems] = partition(queue.items, (item) => item.state === "failed");
  const sendableItems = waitingItems.filter((item) => !queue.blockedIds.has(item.id));
  const sections = [
    { title: "Needs you", rows: failedItems },
    { title: "Waiting", rows: waitingItems },
    { title: DRAFTS_TITLE, rows: drafts },
  ].filter((section) => section.rows.length > 0);

  const handleShare = (item) =>
    queue.shareItem(item).catch((error) => showToast(getErrorMessage(error)));

  function handleCloseDiscard() {
    discarding.clearError();
    setItemToDiscard(null);
  }

  async function handleDiscard() {
    const { error } = await discarding.run(itemToDiscard);
    if (!error) setItemToDiscard(null);
  }

  const renderDraft = ({
    id,
    site_id,
    drawing_id,
    pin_id,
    asset_ref,
    template_name,
    updated_at,
  }) => (
    <ListRow
      icon="pencil-outline"
      title={`Draft for ${asset_ref}`}
      subtitle={`${template_name}, ${formatDateTime(updated_at, timeZone)}`}
      onPress={() =>
        navigation.navigate(ROUTES.HistoryForm, { site_id, drawing_id, pin_id, draft_id: id })
      }
    />
  );

  const renderItem = (item) => (
    <QueueItemRow
      item={item}
      progress={queue.progress[item.id]}
      isBlocked={queue.blockedIds.has(item.id)}
      onRetry={() => queue.retryItem(item)}
      onShare={() => handleShare(item)}
      onDiscard={() => setItemToDiscard(item)}
      onOpenMenu={() => setMenuItem(item)}
    />
  );

  return (
    <AppScreen
      title="Sync queue"
      subtitle={
        queue.lastContactAt &&
        `Last connected ${formatTimeOrDate(queue.lastContactAt, { today, timeZone })}`
      }
    >
      <ListBody
        list={{ status: "ready", refresh: syncing.run, isRefreshing: syncing.isRunning }}
        sections={sections}
        header={
          sendableItems.length > 0 && <QueueSummaryCard items={sendableItems} isOnline={isOnline} />
        }
        renderRow={(row, _index, section) =>
          section.title === DRAFTS_TITLE ? renderDraft(row) : renderItem(row)
        }
        empty={{
          icon: "cloud-check-outline",
          tone: "success",
          title: "Everything is synced",
          message: "Work that you do with no signal waits here, and sends by itself.",
        }}
      />
      <TagConflictDialog />
      <MenuSheet
        visible={menuItem !== null}
        title={menuItem?.title}
        items={[
          { label: "Share", icon: "share-variant-outline", onPress: () => handleShare(menuItem) },
          {
            label: "Discard",
            icon: "delete-outline",
            destructive: true,
            onPress: () => setItemToDiscard(menuItem),
          },
        ]}
        onDismiss={() => setMenuItem(null)}
      />
      {itemToDiscard && (
        <ConfirmDialog
          visible
          destructive
          title="Discard for good?"
          message={`"${itemToDiscard.title}" is only on this phone. Share it first if you need a copy.`}
          confirmLabel="Discard"
          busy={discarding.isRunning}
          error={discarding.error}
          onConfirm={handleDiscard}
          onDismiss={handleCloseDiscard}
        />
      )}
    </AppScreen>
  );
}
