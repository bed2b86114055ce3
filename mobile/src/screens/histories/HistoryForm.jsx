import { useNavigation } from "@react-navigation/native";
import { pick } from "es-toolkit";
import { useCallback, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import FormButtons from "../../components/form/FormButtons.jsx";
import TemplateFields from "../../components/form/TemplateFields.jsx";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useHistoryDraft } from "../../hooks/useHistoryDraft.js";
import { ROUTES } from "../../navigation/routeNames.js";
import { SPACING } from "../../styles/index.js";
import EditPinDialog from "../pins/EditPinDialog.jsx";
import { useRoundNavigation } from "../rounds/useRoundNavigation.js";
import AppScreen from "../shared/AppScreen.jsx";
import AssetCard from "./AssetCard.jsx";
import CorrectionCard from "./CorrectionCard.jsx";
import DraftMediaGrid, { GeneralMediaCard } from "./DraftMediaGrid.jsx";
import DraftPrice from "./DraftPrice.jsx";
import FormBanners from "./FormBanners.jsx";
import LeaveDialogs from "./LeaveDialogs.jsx";
import OutcomeCard from "./OutcomeCard.jsx";
import OutcomeSummary from "./OutcomeSummary.jsx";
import QuickActions from "./QuickActions.jsx";
import TemplateSheet from "./TemplateSheet.jsx";
import { useFieldScroller } from "./useFieldScroller.js";
import { useFormExit } from "./useFormExit.js";
import { useFormSubmit } from "./useFormSubmit.js";
import { useMediaGrids } from "./useMediaGrids.js";

// With less width for its text, the header needs the room for the template's name.
const MIN_WIDTH_FOR_TEXT_ACTION = 360;

export default function HistoryForm({ context, template, initialDraft, params, onRoundFinish }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { pin, restrictionCode } = context;
  const isCorrection = Boolean(initialDraft.supersedes_id);
  const draft = useHistoryDraft(initialDraft, template);
  const { form } = draft;
  const mediaGrids = useMediaGrids();
  const exit = useFormExit(draft, mediaGrids);
  const round = useRoundNavigation(params, onRoundFinish);
  const { scrollViewRef, contentRef, registerView, scrollToField } = useFieldScroller();
  const submission = useFormSubmit({
    context,
    template,
    form,
    exit,
    round,
    mediaGrids,
    scrollToField,
  });
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  const renderPhotos = useCallback(
    (field) => <DraftMediaGrid form={form} field={field} mediaGrids={mediaGrids} />,
    [form, mediaGrids],
  );

  const statusText = round.progressText ?? (draft.isStored && !draft.saveError && "Draft saved");
  const discardAction = {
    label: "Discard",
    icon: width / fontScale < MIN_WIDTH_FOR_TEXT_ACTION ? "trash-can-outline" : undefined,
    tone: "danger",
    onPress: exit.requestDiscard,
  };
  // A first visit is when a door gets its label and its flat's number.
  const pinItems = [
    {
      label: "Attach tag",
      icon: "tag-outline",
      onPress: () =>
        navigation.navigate(ROUTES.ScanTag, pick(params, ["site_id", "drawing_id", "pin_id"])),
    },
    { label: "Edit pin", icon: "pencil-outline", onPress: () => setOpenDialog("pin") },
  ];
  const menuItems = [
    !isCorrection && {
      label: "Use another template",
      icon: "swap-horizontal",
      onPress: () => setOpenDialog("template"),
    },
    ...(isCorrection || restrictionCode ? [] : pinItems),
    ...round.menuItems.map((item) => ({ ...item, onPress: () => exit.keepAndLeave(item.onPress) })),
  ];

  return (
    <AppScreen
      title={template.name}
      subtitle={[pin.asset_ref, statusText].filter(Boolean).join(" · ")}
      actions={[discardAction]}
      menuItems={menuItems}
      banner={
        <FormBanners
          control={form.control}
          template={template}
          restrictionCode={restrictionCode}
          error={submission.error ?? draft.saveError}
        />
      }
      footer={
        <ActionFooter summary={<OutcomeSummary control={form.control} template={template} />}>
          <FormButtons
            buttons={[
              { label: "Save for later", variant: "outline", onPress: () => exit.saveAndLeave() },
              !restrictionCode && {
                label: round.submitLabel,
                loading: submission.isRunning,
                onPress: () => submission.submitForm(),
              },
            ]}
          />
        </ActionFooter>
      }
    >
      <ScrollBody ref={scrollViewRef}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {isCorrection ? (
            <CorrectionCard
              control={form.control}
              draft={initialDraft}
              registerView={registerView}
            />
          ) : (
            <AssetCard
              context={context}
              onOpenPlan={round.isInRound ? () => exit.keepAndLeave(round.openPlan) : null}
            />
          )}
          {!isCorrection && !restrictionCode && (
            <QuickActions
              form={form}
              template={template}
              pin={pin}
              onPhotoRequired={mediaGrids.openQuickCamera}
              onNoAccess={submission.submitNoAccess}
              onOtherReason={() => scrollToField("outcome")}
            />
          )}
          <TemplateFields
            template={template}
            control={form.control}
            renderPhotos={renderPhotos}
            registerView={registerView}
          />
          <GeneralMediaCard form={form} mediaGrids={mediaGrids} />
          <OutcomeCard
            control={form.control}
            template={template}
            pin={pin}
            registerView={registerView}
          />
          <DraftPrice
            control={form.control}
            template={template}
            appliesLinks={!isCorrection}
            registerView={registerView}
          />
        </View>
      </ScrollBody>
      <TemplateSheet
        visible={openDialog === "template"}
        templates={context.templates}
        template={template}
        pin={pin}
        hasDraft={draft.isStored}
        onSelect={(template_id) =>
          exit.keepAndLeave(() => navigation.setParams({ template_id, draft_id: undefined }))
        }
        onDismiss={closeDialog}
      />
      {openDialog === "pin" && <EditPinDialog pin={pin} onDismiss={closeDialog} />}
      <LeaveDialogs exit={exit} assetRef={pin.asset_ref} />
    </AppScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
