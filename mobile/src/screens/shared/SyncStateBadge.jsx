import Badge from "../../components/ui/Badge.jsx";

const APPEARANCE_BY_SYNC_STATE = {
  waiting: { label: "Waiting to sync", icon: "cloud-upload-outline", tone: "neutral" },
  failed: { label: "Not sent", icon: "cloud-alert-outline", tone: "danger" },
};

/** Shows a row's `sync_state`, and nothing once the server has it. */
export default function SyncStateBadge({ syncState }) {
  return syncState ? <Badge {...APPEARANCE_BY_SYNC_STATE[syncState]} /> : null;
}
