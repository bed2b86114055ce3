import { zodResolver } from "@hookform/resolvers/zod";
import { drawingPinsQuery } from "@threadmark/api";
import {
  drawingDetailsSchema,
  formatByteCount,
  MAX_DRAWING_FILE_BYTES,
  revisionDetailsSchema,
  suggestTitle,
} from "@threadmark/domain";
import { useEffect, useMemo, useState } from "react";
import { useForm } from "react-hook-form";
import ControlledTextField from "../../components/inputs/ControlledTextField.jsx";
import ListStateView from "../../components/ui/ListStateView.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { combineLists, useList } from "../../hooks/useList.js";
import { usePlanPreview } from "../../hooks/usePlanPreview.js";
import { usePlanSubmission } from "../../hooks/usePlanSubmission.js";
import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";
import { ROUTES } from "../../navigation/routeNames.js";
import AppScreen from "../shared/AppScreen.jsx";
import FileSourceCard from "../shared/FileSourceCard.jsx";
import TransferStatus from "../shared/TransferStatus.jsx";
import UploadFooter from "../shared/UploadFooter.jsx";
import PlanPreviewCard from "./PlanPreviewCard.jsx";
import RenderProgressCard from "./RenderProgressCard.jsx";
import RevisionNotice from "./RevisionNotice.jsx";

const FILE_HELP = `A PDF or an image (JPEG, PNG or WebP), up to ${formatByteCount(MAX_DRAWING_FILE_BYTES)}.`;

const NEW_DRAWING = {
  title: "Upload drawing",
  saveLabel: "Save drawing",
  schema: drawingDetailsSchema,
  source: { title: "Choose the floor plan", message: `${FILE_HELP} You can pick a page next.` },
  field: {
    name: "name",
    label: "Drawing name",
    help: "A new drawing is open for work for 30 days.",
  },
};

const NEW_REVISION = {
  title: "Replace plan",
  saveLabel: "Save revision",
  schema: revisionDetailsSchema,
  source: { title: "Choose the new plan", message: `${FILE_HELP} Pins and histories are kept.` },
  field: {
    name: "revision_note",
    label: "What changed",
    help: "Optional. The earlier plan stays viewable, and the expiry date is unchanged.",
  },
};

/** With a `drawing_id`, uploads a new revision of that drawing. */
export default function DrawingUploadScreen({ navigation, route }) {
  const { site_id, floor_id, drawing_id } = route.params;
  const mode = drawing_id ? NEW_REVISION : NEW_DRAWING;
  const { building, floor, drawing, list } = useSiteHierarchy(route.params);
  const pinList = useList(drawingPinsQuery, drawing_id ? { site_id, drawing_id } : null);
  const pins = useMemo(() => pinList.rows.filter((pin) => !pin.archived), [pinList.rows]);
  const { preview, ...rendering } = usePlanPreview();
  const submission = usePlanSubmission(drawing_id);
  const { control, handleSubmit, setValue, getFieldState } = useForm({
    resolver: zodResolver(mode.schema),
    defaultValues: { name: "", revision_note: "" },
  });
  const fileName = preview?.file.name;
  const isBusy = rendering.isRunning || submission.isRunning;

  // The revision that the admin set out to replace; the server refuses if another has arrived.
  const [replacedNumber, setReplacedNumber] = useState(null);
  if (drawing && replacedNumber === null) setReplacedNumber(drawing.revision_number);

  useEffect(() => {
    if (fileName && !getFieldState("name").isDirty) setValue("name", suggestTitle(fileName));
  }, [fileName, getFieldState, setValue]);

  function handleSave(details) {
    const target = drawing_id ? { expected_revision_number: replacedNumber } : { floor_id };
    return submission.run(preview, { ...details, ...target });
  }

  function handleSaved() {
    if (drawing_id) navigation.goBack();
    else navigation.replace(ROUTES.DrawingViewer, { site_id, drawing_id: submission.drawingId });
  }

  return (
    <AppScreen
      title={mode.title}
      subtitle={floor && `${building?.name} · ${floor.name}`}
      footer={
        preview && (
          <UploadFooter
            label={mode.saveLabel}
            submission={submission}
            disabled={rendering.isRunning}
            onPress={handleSubmit(handleSave)}
            onSaved={handleSaved}
          />
        )
      }
    >
      <ScrollBody>
        <ListStateView
          list={combineLists(list, pinList)}
          isEmpty={!floor || Boolean(drawing_id && !drawing)}
        >
          <TransferStatus error={rendering.error} />
          {(preview || rendering.progress === null) && (
            <FileSourceCard
              {...mode.source}
              icon="floor-plan"
              file={preview?.file}
              disabled={isBusy}
              onChoose={rendering.chooseFile}
            />
          )}

          {rendering.progress !== null && (
            <RenderProgressCard progress={rendering.progress} onCancel={rendering.cancel} />
          )}
          {preview && rendering.progress === null && (
            <PlanPreviewCard
              preview={preview}
              pins={pins}
              disabled={isBusy}
              onChangeOptions={rendering.changeOptions}
            />
          )}
          {preview && (
            <RevisionNotice drawing={drawing} plan={preview.plan} pinCount={pins.length} />
          )}
          {preview && <ControlledTextField control={control} {...mode.field} />}
        </ListStateView>
      </ScrollBody>
    </AppScreen>
  );
}
