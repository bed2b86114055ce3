import {
  formatCount,
  formatMoney,
  formatMoneyDifference,
  formatPeriod,
  getMonthPeriod,
  resolvePeriod,
} from "@threadmark/domain";
import { uniq } from "es-toolkit";
import EmptyState from "../../components/EmptyState.jsx";
import MetricCard from "../../components/MetricCard.jsx";
import NamedPeriodFilter from "../../components/NamedPeriodFilter.jsx";
import Notice from "../../components/Notice.jsx";
import PageHeader from "../../components/PageHeader.jsx";
import PeriodFilters from "../../components/PeriodFilters.jsx";
import QueryResult from "../../components/QueryResult.jsx";
import ReportSkeleton from "../../components/ReportSkeleton.jsx";
import SiteFilter from "../../components/SiteFilter.jsx";
import TableExportButtons from "../../components/TableExportButtons.jsx";
import { useFilters } from "../../hooks/useFilters.js";
import { useReportQuery } from "../../hooks/useReportQuery.js";
import { useSession } from "../../hooks/useSession.js";
import { readValuation } from "./readValuation.js";
import SiteValuation from "./SiteValuation.jsx";
import { buildValuationTables } from "./valuationTables.js";

const MAX_NAMED_ASSET_COUNT = 10;

function RejectedWorkNotice({ items }) {
  const references = uniq(items.map((item) => item.pin.asset_ref));
  return (
    <Notice tone="warning">
      Not valued: {formatCount(items.length, "history", "histories")} whose answers or rate lines
      the server rejected ({references.slice(0, MAX_NAMED_ASSET_COUNT).join(", ")}
      {references.length > MAX_NAMED_ASSET_COUNT && " and more"}). Correct them in the phone app.
    </Notice>
  );
}

function Valuation({ sites, items, total, subtotal, rounding_difference: difference }) {
  if (items.length === 0) {
    return (
      <EmptyState
        icon="pound"
        title="No priced work in this period"
        message="Choose other dates. Work is priced when a history is submitted with rate lines."
      />
    );
  }
  return (
    <>
      <div className="metric-cards">
        <MetricCard
          label="Total before VAT"
          value={formatMoney(total)}
          caption="The sum of the histories' prices"
        />
        <MetricCard
          label="Priced histories"
          value={items.length}
          caption={`On ${formatCount(uniq(items.map((item) => item.pin_id)).length, "pin")}`}
        />
        <MetricCard
          label="Sum of rates"
          value={formatMoney(subtotal)}
          caption={`Across ${formatCount(sites.length, "site")}`}
        />
        <MetricCard
          label="Rounding difference"
          value={Number(difference) === 0 ? "None" : formatMoneyDifference(difference)}
          caption="Each history is rounded once"
        />
      </div>
      {sites.map((site) => (
        <SiteValuation key={site.id} site={site} />
      ))}
    </>
  );
}

export default function ValuationPage() {
  const { timeZone, today } = useSession();
  const { filters, setFilters, bindFilter } = useFilters();
  const period = resolvePeriod(filters, { from: getMonthPeriod(today, -1).from, to: today });
  const query = useReportQuery("valuation", readValuation, { ...period, site_id: filters.site_id });
  const rejectedItems = query.data?.rejected_items ?? [];
  return (
    <>
      <PageHeader title="Valuation" subtitle={`Priced work from ${formatPeriod(period)}`}>
        <TableExportButtons
          name={`Valuation ${period.from} to ${period.to}`}
          disabled={!query.data?.items.length && rejectedItems.length === 0}
          buildTables={() => buildValuationTables(query.data, timeZone)}
        />
      </PageHeader>
      <search className="card filter-bar" aria-label="Filters">
        <SiteFilter {...bindFilter("site_id")} />
        <NamedPeriodFilter period={period} onChange={setFilters} />
        <PeriodFilters period={period} onChange={setFilters} />
      </search>
      {rejectedItems.length > 0 && <RejectedWorkNotice items={rejectedItems} />}
      <QueryResult query={query} skeleton={<ReportSkeleton metricCount={4} />}>
        {(valuation) => <Valuation {...valuation} />}
      </QueryResult>
    </>
  );
}
