import { formatCount } from "@threadmark/domain";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import SelectField from "../../../components/inputs/SelectField.jsx";
import AppText from "../../../components/ui/AppText.jsx";
import Banner from "../../../components/ui/Banner.jsx";
import Card from "../../../components/ui/Card.jsx";
import ListStateView from "../../../components/ui/ListStateView.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import SegmentedControl from "../../../components/ui/SegmentedControl.jsx";
import { combineLists } from "../../../hooks/useList.js";
import { useSession } from "../../../hooks/useSession.js";
import { SPACING } from "../../../styles/index.js";
import AppScreen from "../../shared/AppScreen.jsx";
import { useDrawingChoice } from "../useDrawingChoice.js";
import DrawingLabelFields from "./DrawingLabelFields.jsx";
import LabelJobFooter from "./LabelJobFooter.jsx";
import LabelPreview from "./LabelPreview.jsx";
import SheetFields from "./SheetFields.jsx";
import SheetPreview from "./SheetPreview.jsx";
import { useLabelJob } from "./useLabelJob.js";

const EXAMPLE_CODE = "XXXXXXXXX";
const SUBJECT_OPTIONS = [
  { value: false, label: "For a drawing" },
  { value: true, label: "Blank batch" },
];
const BLANK_PAGE_OPTIONS = [1, 2, 5, 10, 20].map((count) => ({
  value: count,
  label: formatCount(count, "sheet"),
}));

function describeCodes({ isBlank, newCodeCount }) {
  if (isBlank)
    return "Each label gets a new code. Stick one on an asset, scan it and choose its pin.";
  if (newCodeCount === 0) return "These are reprints, so labels already in place keep working.";
  return `${formatCount(newCodeCount, "pin")} will get a new QR tag, which needs a connection.`;
}

function getEmptyState({ drawingScope, isUnlabelledOnly }) {
  if (!drawingScope) {
    return {
      icon: "floor-plan",
      title: "Choose a drawing",
      message: "Each of its pins gets a label.",
    };
  }
  const message = isUnlabelledOnly
    ? "Every pin here has a label. To reprint them, turn off the switch above."
    : "Drop pins on this drawing first, or print a blank batch.";
  return { icon: "tag-off-outline", title: "No pins to label", message };
}

/** Labels for the pin or the drawing in `route.params`, or with neither, a blank batch. */
export default function PrintLabelsScreen({ route: { params = {} } }) {
  const { site_id, drawing_id, pin_id } = params;
  const { company } = useSession();
  const [isBlank, setIsBlank] = useState(!drawing_id);
  const choice = useDrawingChoice({ site_id, drawing_id }, { isEnabled: !isBlank && !pin_id });
  const drawingScope = pin_id ? { site_id, drawing_id } : choice.drawingScope;
  const job = useLabelJob({ drawingScope, pinId: pin_id, isBlank });
  const list = isBlank || pin_id ? job.list : combineLists(choice.list, job.list);
  const [firstPin] = job.selectedPins;
  const empty = getEmptyState({ drawingScope, ...job.options });

  return (
    <AppScreen
      title={pin_id ? "Print a label" : "Print labels"}
      subtitle={pin_id && firstPin?.asset_ref}
      footer={<LabelJobFooter job={job} isReady={list.status === "ready" && job.labelCount > 0} />}
    >
      <ScrollBody>
        {!pin_id && (
          <Card>
            <SegmentedControl
              label="Labels to print"
              options={SUBJECT_OPTIONS}
              value={isBlank}
              onChange={setIsBlank}
            />
            {isBlank ? (
              <SelectField
                label="How many"
                options={BLANK_PAGE_OPTIONS}
                value={job.options.blankPageCount}
                onChange={(value) => job.setOption("blankPageCount", value)}
              />
            ) : (
              <DrawingLabelFields choice={choice} job={job} />
            )}
          </Card>
        )}
        {job.unsyncedCount > 0 && (
          <Banner
            rounded
            icon="cloud-upload-outline"
            message={`${formatCount(job.unsyncedCount, "new pin")} must sync before getting a label.`}
          />
        )}
        <ListStateView
          list={list}
          isEmpty={job.labelCount === 0}
          empty={{ compact: true, ...empty }}
        >
          <Card>
            <View style={styles.previews}>
              <LabelPreview
                sheet={job.sheet}
                label={{
                  code: firstPin?.code ?? EXAMPLE_CODE,
                  asset_ref: firstPin?.asset_ref,
                  company_name: company.name,
                }}
              />
              <SheetPreview
                sheet={job.sheet}
                usedCount={job.options.usedCount}
                labelCount={job.labelCount}
              />
            </View>
            <AppText variant="caption" tone="secondary">
              {describeCodes({ isBlank, newCodeCount: job.newCodeCount })}
            </AppText>
            <SheetFields job={job} />
          </Card>
        </ListStateView>
      </ScrollBody>
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  previews: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
  },
});
