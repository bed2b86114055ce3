import { useCatalog } from "../hooks/useReportQuery.js";
import SelectFilter, { listNameOptions } from "./SelectFilter.jsx";

export default function SiteFilter({ value, onChange }) {
  const catalog = useCatalog([]);
  return (
    <SelectFilter
      label="Site"
      value={value}
      options={listNameOptions(catalog?.sites ?? [])}
      isPending={!catalog}
      onChange={onChange}
    />
  );
}
