import { canManageSite, formatDateTime, isDrawingInUse, listRevisions } from "@threadmark/domain";
import { useState } from "react";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import AppText from "../../components/ui/AppText.jsx";
import Badge from "../../components/ui/Badge.jsx";
import Button from "../../components/ui/Button.jsx";
import IconButton from "../../components/ui/IconButton.jsx";
import IconTile from "../../components/ui/IconTile.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useFileOpener } from "../../hooks/useFileOpener.js";
import { useSession } from "../../hooks/useSession.js";
import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";
import { ROUTES } from "../../navigation/routeNames.js";
import AppScreen from "../shared/AppScreen.jsx";
import TransferStatus from "../shared/TransferStatus.jsx";
import PlanOverlay from "./PlanOverlay.jsx";

export default function DrawingRevisionsScreen({ navigation, route }) {
  const { site_id, drawing_id } = route.params;
  const { membership, timeZone, isReadOnly } = useSession();
  const { floor, drawing, list } = useSiteHierarchy({ site_id, drawing_id });
  const file = useFileOpener();
  const [openPlan, setOpenPlan] = useState(null);
  const canReplace =
    drawing && canManageSite(membership, drawing) && !isReadOnly && isDrawingInUse(drawing);

  function renderRevision(revision, index) {
    const title = `Revision ${revision.revision_number}`;
    const subtitle = `${formatDateTime(revision.uploaded_at, timeZone)} · ${revision.uploaded_by_name}`;
    const isCurrent = index === 0;
    return (
      <ListRow
        leading={
          <IconTile
            text={String(revision.revision_number)}
            tone={isCurrent ? "primary" : "neutral"}
            solid={isCurrent}
          />
        }
        title={title}
        subtitle={subtitle}
        action={
          <IconButton
            icon="share-variant-outline"
            tone="primary"
            label={`Share the original file of ${title}`}
            onPress={() => file.share(revision.original_path, `${title} of ${drawing.name}`)}
          />
        }
        onPress={() =>
          file.fetch(revision.file_path, (uri) =>
            setOpenPlan({ title, subtitle, uri, plan: revision }),
          )
        }
      >
        {Boolean(revision.revision_note) && (
          <AppText variant="caption">{revision.revision_note}</AppText>
        )}
        {isCurrent && <Badge tone="primary" icon="check" label="Current plan" />}
      </ListRow>
    );
  }

  const hasStatus = file.progress !== null || file.error;
  return (
    <AppScreen
      title="Revisions"
      subtitle={drawing && `${floor?.name} · ${drawing.name}`}
      footer={
        (canReplace || hasStatus) && (
          <ActionFooter
            summary={
              <TransferStatus label="Downloading" progress={file.progress} error={file.error} />
            }
          >
            {canReplace && (
              <Button
                icon="tray-arrow-up"
                label="Replace plan"
                onPress={() =>
                  navigation.navigate(ROUTES.DrawingUpload, {
                    site_id,
                    floor_id: drawing.floor_id,
                    drawing_id,
                  })
                }
              />
            )}
          </ActionFooter>
        )
      }
    >
      <ListBody
        list={list}
        rows={drawing ? listRevisions(drawing) : []}
        getRowKey={(revision) => revision.revision_number}
        renderRow={renderRevision}
        empty={{
          icon: "floor-plan",
          title: "Drawing not available",
          message: "Ask an admin if you need access to it.",
        }}
      />
      {openPlan && <PlanOverlay {...openPlan} onClose={() => setOpenPlan(null)} />}
    </AppScreen>
  );
}
