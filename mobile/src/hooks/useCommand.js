import { isNetworkError } from "@threadmark/domain";
import { isEqual } from "es-toolkit";
import { useRef } from "react";
import { useDispatch, useSelector } from "react-redux";
import { runOnline } from "../context/store/sessionThunks.js";
import { useAction } from "./useAction.js";
import { useServices } from "./useServices.js";

/**
 * `useAction` for a server command that needs a connection; `run(input)` sends it. After a lost
 * response, the same input is sent with the same request id, so that it is applied once.
 */
export function useCommand(name, { timeoutMs } = {}) {
  const dispatch = useDispatch();
  const { api, createId } = useServices();
  const companyId = useSelector((state) => state.session.activeCompanyId);
  const unansweredRequest = useRef(null);

  return useAction(async (input = {}) => {
    const isRetry = isEqual(unansweredRequest.current?.command, { name, input });
    const requestId = isRetry ? unansweredRequest.current.requestId : createId();
    unansweredRequest.current = { command: { name, input }, requestId };
    try {
      const result = await dispatch(
        runOnline(() => api.runCommand(name, input, { companyId, requestId, timeoutMs })),
      );
      unansweredRequest.current = null;
      return result;
    } catch (error) {
      const isAnswered = !isNetworkError(error) && error.code !== "connection_required";
      if (isAnswered) unansweredRequest.current = null;
      throw error;
    }
  });
}
