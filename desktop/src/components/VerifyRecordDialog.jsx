import { useQuery } from "@tanstack/react-query";
import {
  describeAuditActor,
  formatAuditAction,
  formatCount,
  listAuditChanges,
} from "@threadmark/domain";
import { sortBy } from "es-toolkit";
import { Dialog } from "primereact/dialog";
import { InputText } from "primereact/inputtext";
import { Skeleton } from "primereact/skeleton";
import { useState } from "react";
import { readPinVerification } from "../data/readPinVerification.js";
import { useSession } from "../hooks/useSession.js";
import Badge from "./Badge.jsx";
import Notice from "./Notice.jsx";
import QueryResult from "./QueryResult.jsx";
import TwoLineCell from "./TwoLineCell.jsx";

const HASH_LENGTH = 64;

/** Someone who rewrote the whole chain would pass verification, but not match an issued report. */
function IssuedHashCheck({ events, problems }) {
  const [text, setText] = useState("");
  const hash = text.replace(/\s/g, "").toLowerCase();
  const event = events.find((candidate) => candidate.hash === hash);

  function renderResult() {
    if (hash.length !== HASH_LENGTH) {
      return <Notice tone="primary">A chain hash has {HASH_LENGTH} letters and digits.</Notice>;
    }
    if (!event) {
      return (
        <Notice tone="danger">
          No entry has this hash. If it is this pin&apos;s and is copied correctly, the record has
          been rewritten since that report.
        </Notice>
      );
    }
    return problems.length === 0 ? (
      <Notice tone="success">
        It matches entry {event.sequence}. Nothing up to that entry has been altered.
      </Notice>
    ) : (
      <Notice tone="warning">
        It matches entry {event.sequence}, but the problems above remain.
      </Notice>
    );
  }

  return (
    <>
      <label className="field">
        Compare with the chain hash on an issued report
        <InputText
          value={text}
          spellCheck={false}
          onChange={({ target }) => setText(target.value)}
        />
      </label>
      {hash && renderResult()}
    </>
  );
}

function Verification({ pin, events, historyCount, problems, catalog }) {
  const { timeZone } = useSession();
  const faultySequences = new Set(problems.map((problem) => problem.sequence));
  return (
    <div className="stack">
      {problems.length === 0 ? (
        <Notice tone="success">
          <strong>The record of {pin.asset_ref} is intact.</strong> Checked{" "}
          {formatCount(events.length, "entry", "entries")} and{" "}
          {formatCount(historyCount, "history", "histories")}.
        </Notice>
      ) : (
        <Notice tone="danger">
          <strong>The record of {pin.asset_ref} does not match its chain.</strong>
          {problems.map(({ text }) => (
            <p key={text}>{text}</p>
          ))}
        </Notice>
      )}
      <ol className="chain-entries" tabIndex={0} aria-label="Chain entries">
        {sortBy(events, ["sequence"]).map((event) => (
          <li key={event.id} className="row">
            <TwoLineCell caption={describeAuditActor(event, timeZone)}>
              <strong>
                {event.sequence}. {formatAuditAction(event.action)}
              </strong>
              <span className="caption">
                {listAuditChanges(event, { catalog, timeZone }).join(" · ")}
              </span>
            </TwoLineCell>
            {faultySequences.has(event.sequence) ? (
              <Badge tone="danger">Does not match</Badge>
            ) : (
              <Badge tone="success">Intact</Badge>
            )}
          </li>
        ))}
      </ol>
      <p className="caption">
        Chain hash <code>{pin.chain_hash}</code>
      </p>
      <IssuedHashCheck events={events} problems={problems} />
    </div>
  );
}

export default function VerifyRecordDialog({ pinId, catalog, onClose }) {
  const session = useSession();
  const query = useQuery({
    queryKey: ["verification", pinId],
    queryFn: () => readPinVerification(session, pinId),
    gcTime: 0,
  });
  return (
    <Dialog
      visible
      header="Verify record"
      className="verify-dialog"
      draggable={false}
      onHide={onClose}
    >
      <QueryResult query={query} skeleton={<Skeleton height="220px" />}>
        {(verification) => <Verification {...verification} catalog={catalog} />}
      </QueryResult>
    </Dialog>
  );
}
