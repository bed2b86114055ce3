import {
  formatDateTime,
  listAnswerLines,
  listHistoryNotes,
  SIGNATURE_BOX,
} from "@threadmark/domain";
import { useState } from "react";
import Badge from "../../components/Badge.jsx";
import { describeOutcome } from "../../components/describeOutcome.js";
import Icon from "../../components/Icon.jsx";
import TwoLineCell from "../../components/TwoLineCell.jsx";
import { useSession } from "../../hooks/useSession.js";
import MediaTile from "./MediaTile.jsx";

function AnswerLine({ line }) {
  if (line.is_section) return <h3>{line.label}</h3>;
  return (
    <dl className="answer-line">
      <dt>{line.label}</dt>
      <dd className={line.is_finding ? "text-danger" : undefined}>
        {line.strokes.length > 0 ? (
          <svg
            className="signature"
            role="img"
            aria-label={line.text}
            viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}
          >
            <path d={line.strokes.join("")} />
          </svg>
        ) : (
          line.text || "–"
        )}
      </dd>
    </dl>
  );
}

export default function HistoryCard({ history, pinHistories, template, isFirst }) {
  const { timeZone } = useSession();
  const [isOpen, setIsOpen] = useState(isFirst);
  const { label, ...badge } = describeOutcome(history, pinHistories);
  return (
    <details
      className="history-card"
      open={isOpen}
      onToggle={(event) => setIsOpen(event.currentTarget.open)}
    >
      <summary>
        <TwoLineCell caption={history.created_by_name}>
          <strong>{formatDateTime(history.effective_at, timeZone)}</strong>
        </TwoLineCell>
        <Badge {...badge}>{label}</Badge>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} />
        {listHistoryNotes(history, pinHistories, template).map((note) => (
          <span key={note} className="history-note">
            {note}
          </span>
        ))}
      </summary>
      {isOpen && (
        <>
          <div className="media-grid">
            {history.media.map((media) => (
              <MediaTile key={media.id} media={media} template={template} />
            ))}
          </div>
          {listAnswerLines(history, template).map((line) => (
            <AnswerLine key={line.key} line={line} />
          ))}
          <p className="caption">
            {history.template_name}, version {history.template_version} · Submitted{" "}
            {formatDateTime(history.created_at, timeZone)}
          </p>
        </>
      )}
    </details>
  );
}
