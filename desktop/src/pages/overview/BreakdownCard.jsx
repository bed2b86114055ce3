import { listStatusShares, summarizeGroups, SUMMARY_FIGURES } from "@threadmark/domain";
import { useState } from "react";
import { Link } from "react-router-dom";
import QueryResult from "../../components/QueryResult.jsx";
import ReportSkeleton from "../../components/ReportSkeleton.jsx";
import ReportTable from "../../components/ReportTable.jsx";
import { getFigureUrl } from "../../components/SummaryCards.jsx";
import TwoLineCell from "../../components/TwoLineCell.jsx";
import ViewTabs from "../../components/ViewTabs.jsx";
import { readPinRows } from "../../data/readPinRows.js";
import { useReportQuery } from "../../hooks/useReportQuery.js";
import { STATUS_SHARE_COLORS } from "../../styles/colors.js";

const GROUPING_LABELS = { site: "Site", building: "Building", discipline: "Discipline" };
const ALERT_FIGURES = ["defect", "overdue"];

/** Summaries do not count by discipline, so this view alone reads the pins. */
async function readDisciplineGroups(readList, { today }) {
  const { rows } = await readPinRows(readList, {});
  return summarizeGroups(rows, "discipline", today);
}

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

export default function BreakdownCard({ groups }) {
  const [grouping, setGrouping] = useState("building");
  const enabled = grouping === "discipline";
  const disciplineQuery = useReportQuery("disciplineGroups", readDisciplineGroups, {}, { enabled });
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
  const renderTable = (shownGroups) => (
    <ReportTable
      label="Breakdown"
      rows={shownGroups.map(({ summary, ...group }) => ({ ...group, ...summary }))}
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
      {enabled ? (
        <QueryResult query={disciplineQuery} skeleton={<ReportSkeleton />}>
          {renderTable}
        </QueryResult>
      ) : (
        renderTable(groups[grouping])
      )}
    </section>
  );
}
