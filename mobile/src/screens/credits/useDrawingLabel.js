import { useSiteHierarchy } from "../../hooks/useSiteHierarchy.js";

/** Every floor's drawing tends to have the same name, so `fullName` adds its `location`. */
export function useDrawingLabel(drawing) {
  const { building, floor } = useSiteHierarchy(drawing);
  const location = building && floor && `${building.name}, ${floor.name}`;
  return { location, fullName: location ? `${drawing.name} (${location})` : drawing.name };
}
