import { formatDate } from "@threadmark/domain";
import NoPinsState from "../../components/NoPinsState.jsx";
import PageHeader from "../../components/PageHeader.jsx";
import QueryResult from "../../components/QueryResult.jsx";
import ReportSkeleton from "../../components/ReportSkeleton.jsx";
import SummaryCards from "../../components/SummaryCards.jsx";
import { useReportQuery } from "../../hooks/useReportQuery.js";
import { useSession } from "../../hooks/useSession.js";
import BreakdownCard from "./BreakdownCard.jsx";
import DueChart from "./DueChart.jsx";
import { readOverview } from "./readOverview.js";
import StatusChart from "./StatusChart.jsx";

function Overview({ summary, dueMonths, siteCount }) {
  if (summary.total === 0) {
    return <NoPinsState />;
  }
  return (
    <>
      <SummaryCards summary={summary} filters={{}} />
      <div className="chart-cards">
        <StatusChart summary={summary} />
        <DueChart overdueCount={summary.overdue} months={dueMonths} />
      </div>
      <BreakdownCard siteCount={siteCount} />
    </>
  );
}

export default function OverviewPage() {
  const { company, today } = useSession();
  const query = useReportQuery("overview", readOverview);
  return (
    <>
      <PageHeader title="Overview" subtitle={`${company.name} · ${formatDate(today)}`} />
      <QueryResult query={query} skeleton={<ReportSkeleton metricCount={5} />}>
        {(overview) => <Overview {...overview} />}
      </QueryResult>
    </>
  );
}
