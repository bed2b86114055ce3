import { listScopeBuildings } from "../data/readPinRows.js";
import { useCatalog } from "../hooks/useReportQuery.js";
import SelectFilter, { listNameOptions } from "./SelectFilter.jsx";

/** The first `levelCount` of site, building and floor. Each offers only what is in the one before. */
export default function LocationFilters({ levelCount, filters, onChange }) {
  const catalog = useCatalog();
  const buildings = catalog ? listScopeBuildings(catalog, { site_id: filters.site_id }) : [];
  const floors = catalog?.floors.filter((floor) => floor.building_id === filters.building_id) ?? [];
  const getBuildingLabel = ({ name, site_id }) =>
    filters.site_id ? name : `${name}, ${catalog.byId.sites[site_id].name}`;
  const handleBuilding = (building_id) =>
    onChange({
      building_id,
      site_id: catalog.byId.buildings[building_id]?.site_id ?? filters.site_id,
    });
  const loadingProps = catalog ? {} : { disabled: true, placeholder: "…" };

  return (
    <>
      <SelectFilter
        label="Site"
        value={filters.site_id}
        options={listNameOptions(catalog?.sites ?? [])}
        onChange={(site_id) => onChange({ site_id })}
        {...loadingProps}
      />
      {levelCount > 1 && (
        <SelectFilter
          label="Building"
          value={filters.building_id}
          options={buildings.map((building) => ({
            value: building.id,
            label: getBuildingLabel(building),
          }))}
          onChange={handleBuilding}
          {...loadingProps}
        />
      )}
      {levelCount > 2 && (
        <SelectFilter
          label="Floor"
          value={filters.floor_id}
          options={listNameOptions(floors)}
          disabled={!filters.building_id}
          onChange={(floor_id) => onChange({ floor_id })}
          {...loadingProps}
        />
      )}
    </>
  );
}
