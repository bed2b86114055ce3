import { useContext } from "react";
import { ServicesContext } from "../context/ServicesContext.js";

/** The services that the entry point handed to `<App>`. */
export function useServices() {
  return useContext(ServicesContext);
}
