import { hasNewerFormat, isMembershipCurrent } from "@threadmark/domain";
import { isEqual, pick } from "es-toolkit";
import { getAccess } from "../../sync/lists/removeRevokedData.js";
import { openWorkspace } from "../../sync/openWorkspace.js";
import { removeLeftCompanyData } from "../../sync/removeLeftCompanyData.js";
import { getBlockingReason } from "./getBlockingReason.js";
import { logBackgroundError } from "./logBackgroundError.js";
import { selectActiveCompany, selectNow, sessionChanged } from "./sessionSlice.js";
import { entryChanged, workspaceClosed, workspaceOpened } from "./workspaceSlice.js";

const STORED_SESSION_FIELDS = ["user", "companies", "activeCompanyId", "clockOffsetMs"];

const findEntry = (companies, companyId) =>
  companies.find(({ company }) => company.id === companyId);

export const saveSession =
  () =>
  async (_dispatch, getState, { sessionRepository }) => {
    const { session } = getState();
    if (!session.user) return;
    await sessionRepository.save(pick(session, STORED_SESSION_FIELDS)).catch(logBackgroundError);
  };

export const stopWorkspace =
  () =>
  (_dispatch, _getState, { runtime }) => {
    runtime.stopCompanyWatch?.();
    runtime.workspace?.close();
    runtime.stopCompanyWatch = null;
    runtime.workspace = null;
  };

/** Back to the company picker. Unsent work stays in storage. */
export const closeCompany =
  (error = null) =>
  (dispatch) => {
    dispatch(stopWorkspace());
    dispatch(sessionChanged({ activeCompanyId: null, blockedCompanyId: null, error }));
    dispatch(workspaceClosed());
    return dispatch(saveSession());
  };

export const removeLeftCompanies =
  () =>
  async (_dispatch, getState, { services }) => {
    const { user, companies } = getState().session;
    if (!user) return;
    const companyIds = companies.map(({ company }) => company.id);
    await removeLeftCompanyData(services, { userId: user.id, companyIds }).catch(
      logBackgroundError,
    );
  };

/** Takes in the server's `companies`, and applies what changed to the open one. */
export const applyCompanies =
  (companies) =>
  async (dispatch, getState, { runtime }) => {
    const previousCompanies = getState().session.companies;
    if (isEqual(companies, previousCompanies)) return;
    const previous = selectActiveCompany(getState());
    const next = findEntry(companies, previous?.company.id);

    if (previous && !next) dispatch(closeCompany({ code: "company_left" }));
    if (next && hasNewerFormat(next.company)) {
      dispatch(closeCompany());
      dispatch(sessionChanged({ blockedCompanyId: next.company.id }));
    }
    dispatch(sessionChanged({ companies }));
    const saving = dispatch(saveSession());
    if (next && !isEqual(getAccess(previous.membership), getAccess(next.membership))) {
      await runtime.workspace?.applyAccessChange();
    }
    if (previousCompanies.some(({ company }) => !findEntry(companies, company.id))) {
      await dispatch(removeLeftCompanies());
    }
    await saving;
    if (next) runtime.workspace?.resumeSync();
  };

/** Applies the `companies` whose access has not ended by this phone's corrected clock. */
export const applyCurrentCompanies = (companies) => (dispatch, getState) => {
  const now = selectNow(getState());
  return dispatch(
    applyCompanies(companies.filter(({ membership }) => isMembershipCurrent(membership, now))),
  );
};

/** A change of role, access or subscription reaches the open app through these listeners. */
const watchCompany =
  ({ membership, company }) =>
  (dispatch, getState, { services, runtime }) => {
    function handleDocument(field, document) {
      const companies = getState().session.companies.map((entry) =>
        entry.company.id === company.id ? { ...entry, [field]: document } : entry,
      );
      dispatch(applyCurrentCompanies(companies));
    }
    const watch = (collection, id, field) =>
      services.api.watchDocument(
        collection,
        id,
        (document) => handleDocument(field, document),
        () => runtime.connection?.check(),
      );

    const stopFunctions = [
      watch("memberships", membership.id, "membership"),
      watch("companies", company.id, "company"),
    ];
    runtime.stopCompanyWatch = () => stopFunctions.forEach((stop) => stop());
  };

/** Opens a company from storage, with no request, unless the user has left it or its format is newer. */
export const startWorkspace =
  (companyId) =>
  async (dispatch, getState, { services, runtime }) => {
    const { user, companies } = getState().session;
    const entry = findEntry(companies, companyId);
    if (!entry || hasNewerFormat(entry.company)) return;
    let workspace = null;
    const isOpen = () => workspace !== null && runtime.workspace === workspace;
    // A late response for a company that has been closed must not reach the next one's screens.
    const changeEntry =
      (table) =>
      (key, value = null) =>
        isOpen() && dispatch(entryChanged(table, key, value));

    workspace = await openWorkspace({
      services,
      owner: { userId: user.id, companyId },
      connection: runtime.connection,
      getMembership: () => (isOpen() ? selectActiveCompany(getState()) : entry).membership,
      getNow: () => selectNow(getState()),
      events: {
        onListChange: changeEntry("lists"),
        onItem: (item) => changeEntry("queue")(item.id, item),
        onRemoval: changeEntry("queue"),
        onProgress: changeEntry("progress"),
        onError: logBackgroundError,
      },
    });
    const { session } = getState();
    if (session.user !== user || !findEntry(session.companies, companyId)) return;

    dispatch(stopWorkspace());
    runtime.workspace = workspace;
    const { queue, storedDrafts: drafts, storedValues: values } = workspace;
    dispatch(workspaceOpened({ items: queue.getItems(), drafts, values }));
    dispatch(sessionChanged({ activeCompanyId: companyId, blockedCompanyId: null, error: null }));
    dispatch(watchCompany(entry));
    queue.processSyncQueue();
    workspace.checkStoredAccess();
  };

export const openCompany = (companyId) => async (dispatch, getState) => {
  const { company } = findEntry(getState().session.companies, companyId);
  if (getBlockingReason(company)) {
    dispatch(sessionChanged({ blockedCompanyId: companyId }));
    return;
  }
  await dispatch(startWorkspace(companyId));
  await dispatch(saveSession());
};
