import { formatDateTime, listAnswerLines, listHistoryNotes } from "@threadmark/domain";
import { useState } from "react";
import Badge from "../Badge.jsx";
import { describeOutcome } from "../describeOutcome.js";
import Icon from "../Icon.jsx";
import TwoLineCell from "../TwoLineCell.jsx";
import { useSession } from "../../hooks/useSession.js";
import AnswerLine from "./AnswerLine.jsx";
import MediaTile from "./MediaTile.jsx";

export default function HistoryCard({ history, pinHistories, template, isInitiallyOpen }) {
  const { timeZone } = useSession();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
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
