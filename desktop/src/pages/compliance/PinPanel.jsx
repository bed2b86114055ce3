import { formatPinLocation, groupHistoriesByPin } from "@threadmark/domain";
import { pick } from "es-toolkit";
import { Skeleton } from "primereact/skeleton";
import HistoryList from "../../components/pin/HistoryList.jsx";
import PinActions from "../../components/pin/PinActions.jsx";
import PinRecordButton from "../../components/pin/PinRecordButton.jsx";
import PlanCrop from "../../components/pin/PlanCrop.jsx";
import QueryResult from "../../components/QueryResult.jsx";
import StatusBadge from "../../components/StatusBadge.jsx";
import { attachMedia, readPinHistories, readPinMedia } from "../../data/readPinDocuments.js";
import { useReportQuery } from "../../hooks/useReportQuery.js";

async function readPanelHistories(readList, { pin, asAt, timeZone }) {
  const [histories, mediaItems] = await Promise.all([
    readPinHistories(readList, [pin]),
    readPinMedia(readList, [pin]),
  ]);
  return groupHistoriesByPin(attachMedia(histories, mediaItems), { asAt, timeZone })[pin.id] ?? [];
}

export default function PinPanel({ row, catalog, asAt }) {
  const pin = pick(row, ["id", "site_id", "building_id", "drawing_id"]);
  const query = useReportQuery("pinPanel", readPanelHistories, { pin, asAt });

  return (
    <aside className="card pin-panel" aria-label={`Pin ${row.asset_ref}`}>
      <header>
        <div className="row">
          <h2>{row.asset_ref}</h2>
          <StatusBadge status={row.status} />
        </div>
        <div className="row">
          <p className="caption">{row.description}</p>
          <PinRecordButton pinId={row.id} asAt={asAt}>
            Whole record
          </PinRecordButton>
        </div>
      </header>
      <div className="pin-record">
        <PlanCrop row={row} drawing={catalog.byId.drawings[row.drawing_id]} />
        <p className="caption">{formatPinLocation(row)}</p>
        <QueryResult query={query} skeleton={<Skeleton height="140px" />}>
          {(histories) => <HistoryList histories={histories} catalog={catalog} openCount={1} />}
        </QueryResult>
      </div>
      <PinActions row={row} catalog={catalog} asAt={asAt} />
    </aside>
  );
}
