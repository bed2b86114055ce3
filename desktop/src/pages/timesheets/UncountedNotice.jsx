import { formatCount, formatDateTime } from "@threadmark/domain";
import Notice from "../../components/Notice.jsx";
import { describeUncountedEntry } from "./payrollTables.js";

// During the working day, everyone who is clocked in has an uncounted shift.
const MAX_LISTED_ENTRY_COUNT = 3;

export default function UncountedNotice({ entries, timeZone }) {
  const lines = entries.map((entry) => (
    <p key={entry.id}>
      {entry.person_name}, {formatDateTime(entry.start_at, timeZone)}:{" "}
      {describeUncountedEntry(entry)}
    </p>
  ));
  return (
    <Notice tone="warning">
      <details open={entries.length <= MAX_LISTED_ENTRY_COUNT}>
        <summary>
          <strong>{formatCount(entries.length, "shift is", "shifts are")} not counted</strong>
        </summary>
        {lines}
      </details>
    </Notice>
  );
}
