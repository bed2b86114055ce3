import { canViewDocuments, formatCount } from "@threadmark/domain";
import { useState } from "react";
import FloatingAction from "../../components/ui/FloatingAction.jsx";
import ListBody from "../../components/ui/ListBody.jsx";
import SearchField from "../../components/ui/SearchField.jsx";
import { useDocumentRevalidation } from "../../hooks/useDocumentRevalidation.js";
import { useKeptDocuments } from "../../hooks/useKeptDocuments.js";
import { useSession } from "../../hooks/useSession.js";
import AppScreen from "../shared/AppScreen.jsx";
import { searchDocuments, SITE_PICKER_ROW } from "./documentFolders.js";
import DocumentRow from "./DocumentRow.jsx";
import FolderRow from "./FolderRow.jsx";
import KeptDocumentUpdater from "./KeptDocumentUpdater.jsx";
import SitePickerRow from "./SitePickerRow.jsx";
import StoredDocumentsBanner from "./StoredDocumentsBanner.jsx";
import { useLibrary } from "./useLibrary.js";
import { useUploadAction } from "./useUploadAction.js";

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

export default function DocumentsScreen() {
  const { membership } = useSession();
  const [searchText, setSearchText] = useState("");
  // Stays true, so that a second search does not read the library again.
  const [hasSearched, setHasSearched] = useState(false);
  const library = useLibrary(hasSearched);
  const { documents, hasDocuments } = library;
  const { keptIds, isOnPhone } = useKeptDocuments(documents);
  useDocumentRevalidation(keptIds);
  const uploadAction = useUploadAction();
  const isSearching = searchText.trim() !== "";

  function handleSearch(text) {
    setSearchText(text);
    setHasSearched(true);
  }

  function renderRow(row) {
    if (row === SITE_PICKER_ROW) return <SitePickerRow />;
    if (row.filter) return <FolderRow folder={row} />;
    return <DocumentRow document={row} isOnPhone={isOnPhone(row)} />;
  }

  return (
    <AppScreen
      title="Documents"
      subtitle={hasDocuments ? formatCount(library.documentCount, "document") : undefined}
      floatingAction={hasDocuments && uploadAction && <FloatingAction {...uploadAction} />}
    >
      <ListBody
        list={library.list}
        sections={
          isSearching ? [{ rows: searchDocuments(documents, searchText) }] : library.sections
        }
        header={
          hasDocuments && (
            <>
              <SearchField
                label="Search documents"
                value={searchText}
                onChangeText={handleSearch}
              />
              {library.isOffline && <StoredDocumentsBanner />}
            </>
          )
        }
        renderRow={renderRow}
        empty={getEmptyState({ isSearching, canView: canViewDocuments(membership), uploadAction })}
      />
      {keptIds.map((id) => (
        <KeptDocumentUpdater key={id} documentId={id} />
      ))}
    </AppScreen>
  );
}
