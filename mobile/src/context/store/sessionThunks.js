import { AppError, isMembershipCurrent, isNetworkError, serializeError } from "@threadmark/domain";
import { noop, withTimeout } from "es-toolkit";
import { createConnectionMonitor } from "../../sync/createConnectionMonitor.js";
import { measureClockOffset } from "../../sync/measureClockOffset.js";
import { clearReminders } from "../../sync/reminders/reminderSchedule.js";
import {
  applyCompanies,
  applyCurrentCompanies,
  removeLeftCompanies,
  saveSession,
  startWorkspace,
  stopWorkspace,
} from "./companyThunks.js";
import { connectionChanged, serverContacted } from "./connectionSlice.js";
import { logBackgroundError } from "./logBackgroundError.js";
import { selectNow, sessionChanged, signedIn, signedOut, startFailed } from "./sessionSlice.js";
import { workspaceClosed } from "./workspaceSlice.js";

const SIGN_IN_TIMEOUT_MS = 15_000;

async function readCompanies(api, userId) {
  const readEntry = async (membership) => {
    try {
      return [{ membership, company: await api.readDocument("companies", membership.company_id) }];
    } catch (error) {
      // The server's clock, not this phone's, decides whether a guest's access has ended.
      if (error.code === "permission_denied" && membership.access_ends_at) return [];
      throw error;
    }
  };
  return (await Promise.all((await api.readMemberships(userId)).map(readEntry))).flat();
}

export const refreshCompanies =
  () =>
  async (dispatch, getState, { services }) => {
    const { user, companies: companiesAtStart } = getState().session;
    const companies = await readCompanies(services.api, user.id);
    const { session } = getState();
    if (session.user !== user) return;
    dispatch(serverContacted(selectNow(getState())));
    // A listener may have brought something newer meanwhile.
    if (session.companies === companiesAtStart) await dispatch(applyCompanies(companies));
  };

/** The connection's probe. With no answer, this phone's clock decides whose access has ended. */
const probeServer = () => async (dispatch, getState) => {
  try {
    await dispatch(refreshCompanies());
  } catch (error) {
    await dispatch(applyCurrentCompanies(getState().session.companies));
    throw error;
  }
};

const refreshClockOffset =
  () =>
  async (dispatch, getState, { services }) => {
    const clockOffsetMs = await measureClockOffset(services);
    if (!getState().session.user || clockOffsetMs === getState().session.clockOffsetMs) return;
    dispatch(sessionChanged({ clockOffsetMs }));
    await dispatch(saveSession());
  };

/** Stops every timer and listener, and changes nothing that is stored. */
export const stopSession =
  () =>
  (dispatch, _getState, { runtime }) => {
    dispatch(stopWorkspace());
    runtime.stopSessionWatch?.();
    runtime.stopSessionWatch = null;
  };

/** Unsent work and downloads stay in storage, under this user's keys. */
export const signOut =
  (error = null) =>
  async (dispatch, _getState, { services, sessionRepository }) => {
    dispatch(stopSession());
    clearReminders(services).catch(logBackgroundError);
    dispatch(signedOut(error));
    dispatch(workspaceClosed());
    await Promise.all([sessionRepository.remove(), services.api.signOut()]).catch(
      logBackgroundError,
    );
  };

const watchSession =
  () =>
  (dispatch, getState, { services, runtime }) => {
    const { api, network, appState } = services;
    // The last offset stays in use when this fails.
    const measureClock = () => dispatch(refreshClockOffset()).catch(noop);

    function handleConnectionChange(isOnline) {
      dispatch(connectionChanged(isOnline));
      if (!isOnline) return;
      api.reconnect().catch(logBackgroundError);
      runtime.workspace?.lists.restart();
      runtime.workspace?.resumeSync();
      measureClock();
    }

    // Firebase Auth drops its user only when the server refuses the token, never for being offline.
    function handleUser(user) {
      const sessionUser = getState().session.user;
      if (sessionUser && user?.id !== sessionUser.id) dispatch(signOut({ code: "signed_out" }));
    }

    dispatch(connectionChanged(true));
    const connection = createConnectionMonitor({
      network,
      appState,
      probe: () => dispatch(probeServer()),
      onChange: handleConnectionChange,
      onInterval: () => runtime.workspace?.resumeSync(),
    });
    const stopFunctions = [
      connection.stop,
      api.watchUser(handleUser),
      appState.watchForeground((isForeground) => isForeground && measureClock()),
    ];
    runtime.connection = connection;
    runtime.stopSessionWatch = () => stopFunctions.forEach((stop) => stop());
    measureClock();
  };

/** Resumes the stored session. It waits for storage alone, never for the network or Firebase Auth. */
export const restoreSession =
  () =>
  async (dispatch, getState, { sessionRepository, runtime }) => {
    try {
      const stored = await sessionRepository.read();
      if (!stored) {
        dispatch(signedOut());
        return;
      }
      const { activeCompanyId, ...session } = stored;
      dispatch(sessionChanged({ ...session, status: "starting" }));
      const companies = session.companies.filter(({ membership }) =>
        isMembershipCurrent(membership, selectNow(getState())),
      );
      dispatch(sessionChanged({ companies }));
      dispatch(watchSession());
      await dispatch(startWorkspace(activeCompanyId));
      if (!getState().session.user) return;
      dispatch(sessionChanged({ status: "signed_in" }));
      runtime.connection.check();
      dispatch(removeLeftCompanies());
    } catch (error) {
      dispatch(stopSession());
      dispatch(startFailed(serializeError(error)));
    }
  };

export const signIn =
  (email, password) =>
  async (dispatch, _getState, { services }) => {
    async function readSession() {
      const user = await services.api.signIn(email, password);
      return { user, companies: await readCompanies(services.api, user.id) };
    }
    const session = await withTimeout(readSession, SIGN_IN_TIMEOUT_MS).catch((error) => {
      throw error instanceof AppError
        ? error
        : new AppError("timeout", `Sign-in took over ${SIGN_IN_TIMEOUT_MS} ms`);
    });
    dispatch(stopSession());
    dispatch(signedIn(session));
    dispatch(watchSession());
    dispatch(removeLeftCompanies());
    await dispatch(saveSession());
  };

/** Runs an online-only request. A network failure makes the app check its connection at once. */
export const runOnline =
  (startRequest) =>
  async (_dispatch, getState, { runtime }) => {
    const { session, connection } = getState();
    if (session.user && !connection.isOnline && !(await runtime.connection.check())) {
      throw new AppError("connection_required", "The server is unreachable");
    }
    try {
      return await startRequest();
    } catch (error) {
      if (session.user && isNetworkError(error)) runtime.connection.check();
      throw error;
    }
  };
