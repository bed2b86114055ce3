import { canViewDocuments, formatCount } from "@threadmark/domain";
import { sortBy } from "es-toolkit";
import { useState } from "react";
import FloatingAction from "../../components/ui/FloatingAction.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import { useDocuments } from "../../hooks/useDocuments.js";
import { useKeptDocuments } from "../../hooks/useKeptDocuments.js";
import { useSession } from "../../hooks/useSession.js";
import AppScreen from "../shared/AppScreen.jsx";
import { buildFolderSections, listFolderDocuments, searchDocuments } from "./documentFolders.js";
import DocumentRow from "./DocumentRow.jsx";
import FolderRow from "./FolderRow.jsx";
import { useUploadAction } from "./useUploadAction.js";

const MAX_RENEWAL_ROWS = 3;

function getEmptyState({ isSearching, canView, uploadAction }) {
  if (isSearching) {
    return {
      icon: "magnify",
      title: "No documents match",
      message: "Try part of a title, a site or a type.",
    };
  }
  if (!canView) {
    return {
      icon: "lock-outline",
      title: "No access to documents",
      message: "Ask your company admin to give you access.",
    };
  }
  return {
    icon: "folder-outline",
    title: "No documents yet",
    message: uploadAction
      ? "Upload RAMS, permits, certificates, data sheets and guidance for your team to open on site."
      : "RAMS, permits and certificates appear here when an admin uploads them.",
    action: uploadAction,
  };
}

/** The soonest few, and a folder of them all when there are more. */
function buildRenewalRows(documents) {
  const filter = { needs_renewal: true };
  const dueDocuments = sortBy(listFolderDocuments(documents, filter), ["expiry_date"]);
  if (dueDocuments.length <= MAX_RENEWAL_ROWS) return dueDocuments;
  const folder = {
    id: "renewal",
    title: "All expired or expiring",
    icon: "clock-alert-outline",
    filter,
    documentCount: dueDocuments.length,
  };
  return [...dueDocuments.slice(0, MAX_RENEWAL_ROWS - 1), folder];
}

export default function DocumentsScreen() {
  const { membership } = useSession();
  const { documents, sites, list } = useDocuments();
  const { isOnPhone } = useKeptDocuments(documents);
  const uploadAction = useUploadAction();
  const [searchText, setSearchText] = useState("");
  const currentDocuments = listFolderDocuments(documents, {});
  const isSearching = searchText.trim() !== "";
  const hasDocuments = documents.length > 0;

  const sections = isSearching
    ? [{ rows: searchDocuments(currentDocuments, searchText) }]
    : [
        { title: "Expired or expiring", rows: buildRenewalRows(currentDocuments) },
        ...buildFolderSections(documents, sites),
      ];

  return (
    <AppScreen
      title="Documents"
      subtitle={hasDocuments ? formatCount(currentDocuments.length, "document") : undefined}
      floatingAction={hasDocuments && uploadAction && <FloatingAction {...uploadAction} />}
    >
      <ListBody
        list={list}
        sections={sections}
        header={
          hasDocuments && (
            <SearchField label="Search documents" value={searchText} onChangeText={setSearchText} />
          )
        }
        renderRow={(row) =>
          row.filter ? (
            <FolderRow folder={row} />
          ) : (
            <DocumentRow document={row} isOnPhone={isOnPhone(row)} />
          )
        }
        empty={getEmptyState({ isSearching, canView: canViewDocuments(membership), uploadAction })}
      />
    </AppScreen>
  );
}
