import { documentQuery } from "@threadmark/api";
import { formatDate, formatDateTime, getErrorMessage } from "@threadmark/domain";
import { useState } from "react";
import SwitchRow from "../../components/inputs/SwitchRow.jsx";
import ActionFooter from "../../components/ui/ActionFooter.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Button from "../../components/ui/Button.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import { useToast } from "../../components/ui/useToast.js";
import { useCommand } from "../../hooks/useCommand.js";
import { useFileOpener } from "../../hooks/useFileOpener.js";
import { useDocuments } from "../../hooks/useDocuments.js";
import { useKeptDocuments } from "../../hooks/useKeptDocuments.js";
import { useSession } from "../../hooks/useSession.js";
import AppScreen from "../shared/AppScreen.jsx";
import ChoiceCard from "../shared/ChoiceCard.jsx";
import TransferStatus from "../shared/TransferStatus.jsx";
import DocumentImageViewer from "./DocumentImageViewer.jsx";
import { DOCUMENT_ROUTES } from "./routeNames.js";
import DocumentSummaryCard from "./DocumentSummaryCard.jsx";
import EditDocumentDialog from "./EditDocumentDialog.jsx";

const MISSING_STATE = {
  icon: "file-hidden",
  title: "Document not available",
  message: "It has been archived, or you no longer have access to it.",
};

function describeVersion({ uploaded_by_name, uploaded_at, expiry_date }, timeZone) {
  const upload = `${uploaded_by_name}, ${formatDateTime(uploaded_at, timeZone)}`;
  return expiry_date ? `${upload}\nExpiry date ${formatDate(expiry_date)}` : upload;
}

export default function DocumentDetailScreen({ navigation, route }) {
  const { document_id } = route.params;
  const { timeZone } = useSession();
  const { documents, list } = useDocuments(documentQuery, { id: document_id });
  const kept = useKeptDocuments(documents);
  const file = useFileOpener();
  const archiving = useCommand("setDocumentArchived");
  const showToast = useToast();
  const [isEditing, setIsEditing] = useState(false);
  const [document] = documents;

  if (!document) {
    return (
      <AppScreen title="Document">
        <ListBody list={list} empty={MISSING_STATE} />
      </AppScreen>
    );
  }

  async function handleArchive(archived) {
    const { error } = await archiving.run({ document_id, archived });
    if (error) showToast(getErrorMessage(error));
    else if (archived)
      showToast("Document archived", { label: "Undo", onPress: () => handleArchive(false) });
    else showToast("Document restored");
  }

  function handleKeep(isKept) {
    if (isKept) file.fetch(document.file_path, () => kept.setKept(document, true));
    else kept.setKept(document, false).catch((error) => showToast(getErrorMessage(error)));
  }

  const { title, file_path, archived, can_manage } = document;
  const menuItems = [
    { label: "Edit details", icon: "pencil-outline", onPress: () => setIsEditing(true) },
    {
      label: "Replace file",
      icon: "file-replace-outline",
      onPress: () => navigation.navigate(DOCUMENT_ROUTES.Upload, { document }),
    },
    {
      label: "Archive",
      icon: "archive-outline",
      destructive: true,
      onPress: () => handleArchive(true),
    },
  ];

  return (
    <AppScreen
      title="Document"
      menuItems={can_manage && !archived ? menuItems : []}
      banner={
        archived && (
          <Banner
            tone="neutral"
            icon="archive-outline"
            title="Archived."
            message="Only admins see it."
            action={
              can_manage && {
                label: "Restore",
                disabled: archiving.isRunning,
                onPress: () => handleArchive(false),
              }
            }
          />
        )
      }
      footer={
        <ActionFooter
          summary={
            <TransferStatus label="Downloading" progress={file.progress} error={file.error} />
          }
        >
          <Button
            variant="outline"
            icon="share-variant-outline"
            label="Share"
            disabled={file.isRunning}
            onPress={() => file.share(file_path, title)}
          />
          <Button
            icon="eye-outline"
            label="Open"
            disabled={file.isRunning}
            onPress={() => file.open(file_path, title)}
          />
        </ActionFooter>
      }
    >
      <ListBody
        list={list}
        header={
          <>
            <DocumentSummaryCard document={document} timeZone={timeZone} />
            <ChoiceCard>
              <SwitchRow
                label="Keep offline"
                description={
                  kept.isOnPhone(document)
                    ? "On this phone. It opens with no signal."
                    : "Store it, to open with no signal."
                }
                value={kept.isKept(document)}
                disabled={file.isRunning}
                onChange={handleKeep}
              />
            </ChoiceCard>
          </>
        }
        sections={[{ title: "Earlier versions", rows: [...document.earlier_versions].reverse() }]}
        getRowKey={(version) => version.version}
        renderRow={(version) => (
          <ListRow
            icon="history"
            iconTone="neutral"
            title={`Version ${version.version}`}
            subtitle={describeVersion(version, timeZone)}
            onPress={() => file.open(version.file_path, `Version ${version.version} of ${title}`)}
          />
        )}
      />
      {isEditing && (
        <EditDocumentDialog document={document} onDismiss={() => setIsEditing(false)} />
      )}
      {file.imageUri && (
        <DocumentImageViewer uri={file.imageUri} title={title} onClose={file.closeImage} />
      )}
    </AppScreen>
  );
}
