import { postFile } from "@threadmark/api";
import { useDispatch } from "react-redux";
import { runOnline } from "../context/store/sessionThunks.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";

/**
 * Returns a function that streams a local file to an HTTP function of the open company:
 * `(name, uri, { input, onProgress, signal })`. It needs a connection.
 */
export function usePostFile() {
  const dispatch = useDispatch();
  const services = useServices();
  const { company } = useSession();
  return (name, uri, options) =>
    dispatch(runOnline(() => postFile(services, name, uri, { ...options, companyId: company.id })));
}
