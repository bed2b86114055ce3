import { range } from "es-toolkit";
import { Skeleton } from "primereact/skeleton";

const ROW_COUNT = 8;

/** The shape of a report while it loads: `metricCount` figures over a table. */
export default function ReportSkeleton({ metricCount }) {
  return (
    <>
      {metricCount > 0 && (
        <div className="metric-cards">
          {range(metricCount).map((index) => (
            <div key={index} className="card stack">
              <Skeleton width="50%" height="12px" />
              <Skeleton width="35%" height="28px" />
              <Skeleton width="75%" height="12px" />
            </div>
          ))}
        </div>
      )}
      <div className="card stack">
        {range(ROW_COUNT).map((index) => (
          <div key={index} className="row skeleton-row">
            {["12%", "30%", "18%", "14%", "12%"].map((width, columnIndex) => (
              <Skeleton key={columnIndex} width={width} height="16px" />
            ))}
          </div>
        ))}
      </div>
    </>
  );
}
