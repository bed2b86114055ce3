import { configureStore } from "@reduxjs/toolkit";
import { createSessionRepository } from "../../database/createSessionRepository.js";
import { createStorageClient } from "../../database/createStorageClient.js";
import connectionReducer from "./connectionSlice.js";
import sessionReducer from "./sessionSlice.js";
import workspaceReducer from "./workspaceSlice.js";

/**
 * Thunks get `{ services, sessionRepository, runtime }`. `runtime` holds what lives as long as a
 * session or an open company: the connection monitor, the workspace and their listeners.
 */
export function createAppStore(services) {
  const extraArgument = {
    services,
    sessionRepository: createSessionRepository(createStorageClient(services.storage)),
    runtime: { connection: null, workspace: null, stopSessionWatch: null, stopCompanyWatch: null },
  };
  return configureStore({
    reducer: {
      session: sessionReducer,
      connection: connectionReducer,
      workspace: workspaceReducer,
    },
    // Both checks walk the whole state on every action, and a list may hold thousands of rows.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
