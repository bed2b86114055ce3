import {
  formatDate,
  getCalendarDate,
  getCountedHistories,
  OUTCOME_LABELS,
} from "@threadmark/domain";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";
import Card from "../../components/ui/Card.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import AppText from "../../components/ui/AppText.jsx";
import StatusBadge from "../../components/ui/StatusBadge.jsx";
import { useSession } from "../../hooks/useSession.js";
import { useTemplate } from "../../hooks/useTemplates.js";
import { DISCIPLINE_ICONS, OUTCOME_APPEARANCE, RADIUS, SIZES } from "../../styles/index.js";
import MediaThumbnail from "../capture/MediaThumbnail.jsx";
import MediaViewer from "../capture/MediaViewer.jsx";
import PlanExcerpt from "../pins/PlanExcerpt.jsx";
import { summarizeHistory } from "../pins/summarizeHistory.js";

function LastResult({ history }) {
  const { timeZone } = useSession();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { template } = useTemplate(history.template_id);
  const summary = summarizeHistory(history, template);
  const date = formatDate(getCalendarDate(history.effective_at, timeZone));
  const photo = history.media.find((media) => media.kind === "photo");
  const { icon, tone } = OUTCOME_APPEARANCE[history.outcome];

  return (
    <>
      <ListRow
        plain
        overline="Last result"
        title={`${OUTCOME_LABELS[history.outcome]}, ${date}`}
        icon={icon}
        iconTone={tone}
        leading={photo && <MediaThumbnail media={photo} style={styles.thumbnail} />}
        showChevron={Boolean(photo)}
        onPress={photo && (() => setIsViewerOpen(true))}
      >
        {Boolean(summary) && (
          <AppText
            variant="caption"
            tone={history.outcome === "fail" ? "danger" : "secondary"}
            numberOfLines={3}
          >
            {summary}
          </AppText>
        )}
      </ListRow>
      {isViewerOpen && (
        <MediaViewer
          media={history.media}
          initialIndex={history.media.indexOf(photo)}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

/** Which asset the form is for, where it is and how it did last time. A round adds the plan. */
export default function AssetCard({ context, onOpenPlan }) {
  const { pin, drawing, locationText, histories } = context;
  const [lastHistory] = getCountedHistories(
    histories.rows.filter((history) => history.sync_state !== "failed"),
  );

  return (
    <Card padded={false}>
      {onOpenPlan && drawing && <PlanExcerpt drawing={drawing} pin={pin} onPress={onOpenPlan} />}
      <ListRow
        plain
        icon={DISCIPLINE_ICONS[pin.discipline]}
        title={[pin.asset_ref, pin.description].filter(Boolean).join(" · ")}
        subtitle={locationText}
      >
        {!lastHistory && (
          <View style={styles.status}>
            <StatusBadge status={pin.status} />
          </View>
        )}
      </ListRow>
      {lastHistory && (
        <>
          <Divider />
          <LastResult history={lastHistory} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: "flex-start" },
  thumbnail: { width: SIZES.tile, height: SIZES.tile, borderRadius: RADIUS.button },
});
