import { formatPinLocation, groupHistoriesByPin } from "@threadmark/domain";
import { pick } from "es-toolkit";
import { Skeleton } from "primereact/skeleton";
import QueryResult from "../../components/QueryResult.jsx";
import StatusBadge from "../../components/StatusBadge.jsx";
import { attachMedia, readPinHistories, readPinMedia } from "../../data/readPinDocuments.js";
import { useReportQuery } from "../../hooks/useReportQuery.js";
import HistoryCard from "./HistoryCard.jsx";
import PinActions from "./PinActions.jsx";
import PlanCrop from "./PlanCrop.jsx";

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

  function renderHistories(histories) {
    if (histories.length === 0) return <p className="secondary">No history has been recorded.</p>;
    return histories.map((history, index) => (
      <HistoryCard
        key={history.id}
        history={history}
        pinHistories={histories}
        template={catalog.byId.templates[history.template_id]}
        isFirst={index === 0}
      />
    ));
  }

  return (
    <aside className="card pin-panel" aria-label={`Pin ${row.asset_ref}`}>
      <header>
        <div className="row">
          <h2>{row.asset_ref}</h2>
          <StatusBadge status={row.status} />
        </div>
        <p className="caption">{row.description}</p>
      </header>
      <div className="pin-record">
        <PlanCrop row={row} drawing={catalog.byId.drawings[row.drawing_id]} />
        <p className="caption">{formatPinLocation(row)}</p>
        <QueryResult query={query} skeleton={<Skeleton height="140px" />}>
          {renderHistories}
        </QueryResult>
      </div>
      <PinActions row={row} catalog={catalog} asAt={asAt} />
    </aside>
  );
}
