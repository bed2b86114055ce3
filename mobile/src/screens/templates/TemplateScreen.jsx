import { getErrorMessage } from "@threadmark/domain";
import { useState } from "react";
import ConfirmDialog from "../../components/dialogs/ConfirmDialog.jsx";
import TemplatePreview from "../../components/form/TemplatePreview.jsx";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import ListStateView from "../../components/ui/ListStateView.jsx";
import ScrollBody from "../../components/ui/ScrollBody.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useCanManageCompany } from "../../hooks/useCanManageCompany.js";
import { useCommand } from "../../hooks/useCommand.js";
import { useTemplateDrafts } from "../../hooks/useTemplateDrafts.js";
import { useTemplateVersions } from "../../hooks/useTemplates.js";
import AppScreen from "../shared/AppScreen.jsx";
import { TEMPLATE_ROUTES } from "./routeNames.js";
import { toEditableContent } from "./templateDraft.js";
import TemplateSummaryCard from "./TemplateSummaryCard.jsx";

function getEditLabel(hasDraft, template) {
  if (hasDraft) return "Continue editing";
  return template.is_current ? "Edit template" : "Edit from this version";
}

export default function TemplateScreen({ navigation, route }) {
  const { template_family_id } = route.params;
  const showToast = useToast();
  const versions = useTemplateVersions(template_family_id);
  const { draftsById, startDraft } = useTemplateDrafts();
  const archiving = useCommand("setTemplateArchived");
  const [earlierVersionId, setEarlierVersionId] = useState(null);
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);

  const [newest] = versions.rows;
  const template = versions.rows.find(({ id }) => id === earlierVersionId) ?? newest;
  const canEdit = useCanManageCompany() && Boolean(template);
  const hasDraft = Boolean(draftsById[template_family_id]?.is_edited);

  function handleEdit() {
    if (!hasDraft) startDraft(toEditableContent(template), newest);
    setEarlierVersionId(null);
    navigation.navigate(
      TEMPLATE_ROUTES.TemplateEditor,
      { draft_id: template_family_id },
      { pop: true },
    );
  }

  function handleDuplicate() {
    const content = toEditableContent({ ...template, name: `${template.name} (copy)` });
    navigation.replace(TEMPLATE_ROUTES.TemplateEditor, { draft_id: startDraft(content) });
  }

  async function handleArchivedChange(archived) {
    const { error } = await archiving.run({ template_family_id, archived });
    setIsConfirmingArchive(false);
    if (error) showToast(getErrorMessage(error));
    else showToast(archived ? "Template archived" : "Template restored");
  }

  const footer = canEdit && (
    <ActionFooter>
      {newest.archived ? (
        <Button
          icon="restore"
          label="Restore template"
          loading={archiving.isRunning}
          onPress={() => handleArchivedChange(false)}
        />
      ) : (
        <Button
          icon="pencil-outline"
          label={getEditLabel(hasDraft, template)}
          onPress={handleEdit}
        />
      )}
    </ActionFooter>
  );

  return (
    <AppScreen
      title={template?.name ?? "Template"}
      subtitle={template && `Version ${template.version}`}
      banner={
        newest?.archived && (
          <Banner
            tone="neutral"
            icon="archive-outline"
            title="Archived."
            message="New pins cannot use it."
          />
        )
      }
      menuItems={[
        canEdit && { icon: "content-copy", label: "Duplicate", onPress: handleDuplicate },
        canEdit &&
          !newest.archived && {
            icon: "archive-outline",
            label: "Archive",
            destructive: true,
            onPress: () => setIsConfirmingArchive(true),
          },
      ]}
      footer={footer}
    >
      <ScrollBody onRefresh={versions.refresh} isRefreshing={versions.isRefreshing}>
        <ListStateView list={versions} isEmpty={!template}>
          {template && (
            <>
              <TemplateSummaryCard
                template={template}
                versions={versions.rows}
                onVersionChange={(id) => setEarlierVersionId(id === newest.id ? null : id)}
              />
              <Banner
                rounded
                tone="primary"
                icon="eye-outline"
                title="Preview."
                message="This is the form that an operative sees. Nothing here is saved."
              />
              <TemplatePreview key={template.id} template={template} />
            </>
          )}
        </ListStateView>
      </ScrollBody>
      <ConfirmDialog
        visible={isConfirmingArchive}
        destructive
        title="Archive this template?"
        message="New pins cannot use it. Its histories stay as they are, and you can restore it later."
        confirmLabel="Archive"
        busy={archiving.isRunning}
        onConfirm={() => handleArchivedChange(true)}
        onDismiss={() => setIsConfirmingArchive(false)}
      />
    </AppScreen>
  );
}
