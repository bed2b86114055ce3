import { useDownload } from "../../hooks/useDownload.js";
import DownloadStatusRow from "./DownloadStatusRow.jsx";

export default function DownloadCard({ site_id, building_id }) {
  const state = useDownload({ site_id, building_id });
  if (state.status === "absent" && state.drawings.length === 0) return null;
  return <DownloadStatusRow state={state} />;
}
