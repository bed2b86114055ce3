import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";

/** Every floor's drawing tends to have the same name, so `fullName` adds its `location`. */
export function useDrawingLabel(drawing) {
  const { site, building, floor } = useSiteHierarchy(drawing);
  const location = building && floor && `${building.name}, ${floor.name}`;
  return {
    siteName: site?.name,
    location,
    fullName: location ? `${drawing.name} (${location})` : drawing.name,
  };
}
