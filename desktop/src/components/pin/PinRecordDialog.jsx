import { formatDate, listPinDetails } from "@threadmark/domain";
import { Dialog } from "primereact/dialog";
import { Skeleton } from "primereact/skeleton";
import { readPinRecord } from "../../data/readPinRecord.js";
import { useFreshQuery } from "../../hooks/useFreshQuery.js";
import { useSession } from "../../hooks/useSession.js";
import Notice from "../Notice.jsx";
import QueryResult from "../QueryResult.jsx";
import ReportSkeleton from "../ReportSkeleton.jsx";
import StatusBadge from "../StatusBadge.jsx";
import AnswerLine from "./AnswerLine.jsx";
import HistoryList from "./HistoryList.jsx";
import PinActions from "./PinActions.jsx";
import PinMessages from "./PinMessages.jsx";
import PlanCrop from "./PlanCrop.jsx";

// Each open history downloads its thumbnails, and a weekly check has hundreds of histories.
const OPEN_HISTORY_COUNT = 10;

function RecordSkeleton() {
  return (
    <div className="record-columns">
      <Skeleton height="170px" />
      <ReportSkeleton />
    </div>
  );
}

function PinRecord({ catalog, record, asAt }) {
  const { today } = useSession();
  const { row, histories, messages } = record;
  return (
    <div className="record-columns">
      <div className="record-details">
        {asAt && <Notice tone="primary">As at the end of {formatDate(asAt)}.</Notice>}
        <div className="row">
          <strong>{row.description}</strong>
          <StatusBadge status={row.status} />
        </div>
        <PlanCrop row={row} drawing={catalog.byId.drawings[row.drawing_id]} />
        <div>
          {listPinDetails(record, asAt ?? today).map((line) => (
            <AnswerLine key={line.label} line={line} />
          ))}
        </div>
        <PinActions row={row} catalog={catalog} asAt={asAt} />
        <PinMessages messages={messages} />
      </div>
      <section className="record-histories" aria-label="Histories">
        <h2>Histories</h2>
        <HistoryList histories={histories} catalog={catalog} openCount={OPEN_HISTORY_COUNT} />
      </section>
    </div>
  );
}

export default function PinRecordDialog({ pinId, asAt, onClose }) {
  const query = useFreshQuery("pinRecord", readPinRecord, { pinId, asAt });
  return (
    <Dialog
      visible
      dismissableMask
      draggable={false}
      className="record-dialog"
      header={query.data?.record.row.asset_ref ?? "Pin record"}
      onHide={onClose}
    >
      <QueryResult query={query} skeleton={<RecordSkeleton />}>
        {(data) => <PinRecord {...data} asAt={asAt} />}
      </QueryResult>
    </Dialog>
  );
}
