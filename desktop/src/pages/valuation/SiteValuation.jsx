import { formatDateTime, formatMoney, formatMoneyDifference } from "@threadmark/domain";
import { useState } from "react";
import { ASSET_COLUMN, LOCATION_COLUMN } from "../../components/pinColumns.jsx";
import ReportTable from "../../components/ReportTable.jsx";
import { useSession } from "../../hooks/useSession.js";

const FIGURE_COLUMNS = [
  {
    header: "Quantity",
    align: "right",
    className: "no-wrap",
    body: (line) => `${line.quantity} ${line.unit}`,
  },
  { header: "Amount", align: "right", body: (line) => formatMoney(line.amount) },
];

const RATE_COLUMNS = [
  { header: "Pins", expander: true, className: "narrow-column" },
  { header: "Code", field: "code", body: (rate) => <strong>{rate.code}</strong> },
  { header: "Rate", field: "description" },
  { header: "Unit price", align: "right", body: (rate) => formatMoney(rate.unit_price) },
  ...FIGURE_COLUMNS,
];

function RateLines({ rate }) {
  const { timeZone } = useSession();
  const rows = rate.lines.map((line) => ({ ...line.pin, ...line }));
  const columns = [
    { ...ASSET_COLUMN, body: (line) => ASSET_COLUMN.body(line.pin) },
    LOCATION_COLUMN,
    { header: "Done", body: ({ history }) => formatDateTime(history.effective_at, timeZone) },
    { header: "By", body: ({ history }) => history.created_by_name },
    ...FIGURE_COLUMNS,
  ];
  return <ReportTable label={`Pins priced at ${rate.code}`} rows={rows} columns={columns} />;
}

export default function SiteValuation({ site }) {
  const [expandedRows, setExpandedRows] = useState({});
  return (
    <section className="card table-card" aria-label={site.name}>
      <div className="row table-card-header">
        <h2>{site.name}</h2>
      </div>
      <ReportTable
        label={`Rates at ${site.name}`}
        rows={site.rates}
        columns={RATE_COLUMNS}
        expandedRows={expandedRows}
        onRowToggle={(event) => setExpandedRows(event.data)}
        rowExpansionTemplate={(rate) => <RateLines rate={rate} />}
      />
      <dl className="totals">
        {Number(site.rounding_difference) !== 0 && (
          <>
            <dt>Sum of rates</dt>
            <dd>{formatMoney(site.subtotal)}</dd>
            <dt>Rounding difference</dt>
            <dd>{formatMoneyDifference(site.rounding_difference)}</dd>
          </>
        )}
        <dt>Site total</dt>
        <dd>{formatMoney(site.total)}</dd>
      </dl>
    </section>
  );
}
