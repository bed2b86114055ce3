import { formatUnitPrice, getErrorMessage } from "@threadmark/domain";
import AppText from "../../components/ui/AppText.jsx";
import ListRow from "../../components/ui/ListRow.jsx";
import RateRow from "./RateRow.jsx";

function describePreviousRate(before, after) {
  const previousValues = [
    formatUnitPrice(before),
    before.code !== after.code && before.code,
    before.description !== after.description && `"${before.description}"`,
  ];
  return `Was ${previousValues.filter(Boolean).join(", ")}`;
}

/** `row` is a refused row, or a `{ before, after }` change. */
export default function ImportPreviewRow({ row }) {
  if (!row.error_code) {
    const { before, after } = row;
    return (
      <RateRow
        rate={after ?? before}
        note={before && after && describePreviousRate(before, after)}
      />
    );
  }
  const { code, description, unit_price } = row.rate;
  return (
    <ListRow
      tone="danger"
      title={`Row ${row.row_number}`}
      subtitle={[code, description, unit_price].filter(Boolean).join(" · ")}
    >
      <AppText variant="label" tone="danger">
        {getErrorMessage({ code: row.error_code })}
      </AppText>
    </ListRow>
  );
}
