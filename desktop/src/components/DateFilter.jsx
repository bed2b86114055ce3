import { isReportDate, REPORT_DATE_RANGE } from "@threadmark/domain";
import TypedFilter from "./TypedFilter.jsx";

export default function DateFilter({ max = REPORT_DATE_RANGE.max, ...props }) {
  return (
    <TypedFilter
      type="date"
      min={REPORT_DATE_RANGE.min}
      max={max}
      isValid={(date) => isReportDate(date) && date <= max}
      {...props}
    />
  );
}
