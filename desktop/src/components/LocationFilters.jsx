import { useCatalog } from "../hooks/useReportQuery.js";
import SelectFilter, { listNameOptions } from "./SelectFilter.jsx";
import SiteFilter from "./SiteFilter.jsx";

/** Site, building and floor. Each offers only what is in the one before. */
export default function LocationFilters({ filters, onChange }) {
  const catalog = useCatalog(filters.site_id && [filters.site_id]);
  const { buildings = [], floors = [], byId } = catalog ?? {};
  const buildingOptions = buildings.map(({ id, name, site_id }) => ({
    value: id,
    label: filters.site_id ? name : `${name}, ${byId.sites[site_id].name}`,
  }));
  const handleBuilding = (building_id) =>
    onChange({ building_id, site_id: byId.buildings[building_id]?.site_id ?? filters.site_id });

  return (
    <>
      <SiteFilter value={filters.site_id} onChange={(site_id) => onChange({ site_id })} />
      <SelectFilter
        label="Building"
        value={filters.building_id}
        options={buildingOptions}
        isPending={!catalog}
        onChange={handleBuilding}
      />
      <SelectFilter
        label="Floor"
        value={filters.floor_id}
        options={listNameOptions(
          floors.filter((floor) => floor.building_id === filters.building_id),
        )}
        isPending={!catalog}
        disabled={!filters.building_id}
        onChange={(floor_id) => onChange({ floor_id })}
      />
    </>
  );
}
