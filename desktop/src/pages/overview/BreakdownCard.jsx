import { listStatusShares, SUMMARY_FIGURES } from "@threadmark/domain";
import { useState } from "react";
import { Link } from "react-router-dom";
import QueryResult from "../../components/QueryResult.jsx";
import ReportSkeleton from "../../components/ReportSkeleton.jsx";
import ReportTable from "../../components/ReportTable.jsx";
import { getFigureUrl } from "../../components/SummaryCards.jsx";
import TwoLineCell from "../../components/TwoLineCell.jsx";
import ViewTabs from "../../components/ViewTabs.jsx";
import { useReportQuery } from "../../hooks/useReportQuery.js";
import { STATUS_SHARE_COLORS } from "../../styles/colors.js";
import { readBreakdown } from "./readOverview.js";

const GROUPING_LABELS = { site: "Site", building: "Building", discipline: "Discipline" };
const ALERT_FIGURES = ["defect", "overdue"];
// Grouping by building reads a summary of every drawing, so a larger company starts by site.
const MAX_SITES_SHOWN_BY_BUILDING = 10;

function ShareBar({ summary }) {
  return (
    <span className="share-bar">
      <span aria-hidden="true">
        {listStatusShares(summary).map(({ label, count }, index) => (
          <i key={label} style={{ flexGrow: count, background: STATUS_SHARE_COLORS[index] }} />
        ))}
      </span>
      <strong>{summary.compliant_percent}%</strong>
    </span>
  );
}

function buildFigureColumn([key, { label, filters }]) {
  return {
    header: label,
    field: key,
    align: "right",
    body: (group) =>
      group[key] === 0 ? (
        <span className="secondary">0</span>
      ) : (
        <Link
          className={`figure-link ${ALERT_FIGURES.includes(key) ? "text-danger" : ""}`}
          aria-label={`${group.name}, ${label}: ${group[key]}`}
          to={getFigureUrl(group.filters, filters)}
        >
          {group[key].toLocaleString("en-GB")}
        </Link>
      ),
  };
}

export default function BreakdownCard({ siteCount }) {
  const [grouping, setGrouping] = useState(
    siteCount > MAX_SITES_SHOWN_BY_BUILDING ? "site" : "building",
  );
  const query = useReportQuery("breakdown", readBreakdown, { grouping });
  const columns = [
    {
      header: GROUPING_LABELS[grouping],
      field: "name",
      body: (group) => (
        <TwoLineCell caption={group.parent_name}>
          <strong>{group.name}</strong>
        </TwoLineCell>
      ),
    },
    {
      header: "Compliance",
      field: "compliant_percent",
      body: (group) => <ShareBar summary={group} />,
    },
    ...Object.entries({ total: { label: "Pins" }, ...SUMMARY_FIGURES }).map(buildFigureColumn),
  ];
  const renderTable = (groups) => (
    <ReportTable
      label="Breakdown"
      rows={groups.map(({ summary, ...group }) => ({ ...group, ...summary }))}
      columns={columns}
    />
  );
  return (
    <section className="card table-card">
      <div className="row table-card-header">
        <h2>Breakdown</h2>
        <ViewTabs
          label="Group by"
          views={GROUPING_LABELS}
          value={grouping}
          onChange={setGrouping}
        />
      </div>
      <QueryResult query={query} skeleton={<ReportSkeleton />}>
        {renderTable}
      </QueryResult>
    </section>
  );
}
