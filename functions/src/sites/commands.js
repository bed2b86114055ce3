export { createBuilding, createFloor, createSite } from "./createLocation.js";
export { setLocationArchived } from "./setLocationArchived.js";
export { updateLocation } from "./updateLocation.js";
