import { useMemo, useState } from "react";
import DiscardDialog from "../../components/dialogs/DiscardDialog.jsx";
import FieldError from "../../components/inputs/FieldError.jsx";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useCanManageCompany } from "../../hooks/useCanManageCompany.js";
import { useTemplateDrafts } from "../../hooks/useTemplateDrafts.js";
import { useTemplateVersions } from "../../hooks/useTemplates.js";
import AppScreen from "../shared/AppScreen.jsx";
import { getTabForPath } from "./EditorTabs.jsx";
import PublishDialog from "./PublishDialog.jsx";
import { TEMPLATE_ROUTES } from "./routeNames.js";
import { describeFirstError, parseContent } from "./templateDraft.js";
import TemplateEditorBody from "./TemplateEditorBody.jsx";

function TemplateEditor({ navigation, draft, onEdit, onClose }) {
  const { id: draft_id, template_family_id, content } = draft;
  const showToast = useToast();
  const canPublish = useCanManageCompany();
  const [newest] = useTemplateVersions(template_family_id).rows;
  const [tab, setTab] = useState(template_family_id ? "fields" : "details");
  const [dialogName, setDialogName] = useState(null);
  const [showsAllErrors, setShowsAllErrors] = useState(false);
  const { template, messages } = useMemo(() => parseContent(content), [content]);

  function runWhenValid(action) {
    if (template) {
      action();
      return;
    }
    const [firstPath] = messages.keys();
    setTab(getTabForPath(firstPath));
    setShowsAllErrors(true);
  }

  function handlePublished({ version }) {
    showToast(`Version ${version} published`);
    onClose();
  }

  const conflictBanner = newest?.version > draft.base_version && dialogName !== "publish" && (
    <Banner
      icon="alert-outline"
      message={`${newest.published_by_name} has published version ${newest.version} since you began.`}
      action={{
        label: "View",
        onPress: () => navigation.push(TEMPLATE_ROUTES.Template, { template_family_id }),
      }}
    />
  );

  return (
    <AppScreen
      title={content.name.trim() || "Untitled template"}
      subtitle={draft.is_edited ? "Saved, not published" : "No changes yet"}
      actions={[
        draft.is_edited && {
          label: "Discard",
          tone: "danger",
          onPress: () => setDialogName("discard"),
        },
      ]}
      banner={conflictBanner}
      footer={
        <ActionFooter
          summary={showsAllErrors && <FieldError message={describeFirstError(content, messages)} />}
        >
          <Button
            variant="outline"
            label="Preview"
            onPress={() =>
              runWhenValid(() => navigation.navigate(TEMPLATE_ROUTES.TemplatePreview, { draft_id }))
            }
          />
          {canPublish && (
            <Button label="Publish" onPress={() => runWhenValid(() => setDialogName("publish"))} />
          )}
        </ActionFooter>
      }
    >
      <TemplateEditorBody
        tab={tab}
        onTabChange={setTab}
        content={content}
        messages={messages}
        showsAllErrors={showsAllErrors}
        onEdit={onEdit}
        onOpenField={(field_key) =>
          navigation.navigate(TEMPLATE_ROUTES.FieldEditor, { draft_id, field_key })
        }
      />
      {dialogName === "publish" && (
        <PublishDialog
          draft={draft}
          template={template}
          newest={newest}
          onPublished={handlePublished}
          onDismiss={() => setDialogName(null)}
        />
      )}
      <DiscardDialog
        visible={dialogName === "discard"}
        message="Published versions are not affected."
        confirmLabel="Discard changes"
        onConfirm={onClose}
        onDismiss={() => setDialogName(null)}
      />
    </AppScreen>
  );
}

export default function TemplateEditorScreen({ navigation, route }) {
  const { draftsById, editDraft, discardDraft } = useTemplateDrafts();
  const draft = draftsById[route.params.draft_id];
  // The draft goes a moment before its screen does.
  if (!draft) return <AppScreen title="Template" />;

  function handleClose() {
    navigation.goBack();
    discardDraft(draft.id);
  }

  return (
    <TemplateEditor
      key={draft.base_version}
      navigation={navigation}
      draft={draft}
      onEdit={(getContent) => editDraft(draft.id, getContent)}
      onClose={handleClose}
    />
  );
}
