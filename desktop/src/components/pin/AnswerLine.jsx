import { SIGNATURE_BOX } from "@threadmark/domain";

export default function AnswerLine({ line }) {
  if (line.is_section) return <h3>{line.label}</h3>;
  return (
    <dl className="answer-line">
      <dt>{line.label}</dt>
      <dd className={line.is_finding ? "text-danger" : undefined}>
        {line.strokes?.length > 0 ? (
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
