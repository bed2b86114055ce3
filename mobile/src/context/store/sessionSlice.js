import { createSlice } from "@reduxjs/toolkit";

const signedOutState = {
  status: "signed_out",
  user: null,
  // Each is `{ membership, company }`.
  companies: [],
  activeCompanyId: null,
  // The company that the user tried to open, when it has a blocking reason.
  blockedCompanyId: null,
  clockOffsetMs: 0,
  // Why the app could not start, or why the session or the company closed by itself.
  error: null,
};

const sessionSlice = createSlice({
  name: "session",
  initialState: { ...signedOutState, status: "starting" },
  reducers: {
    startFailed: (_state, { payload }) => ({
      ...signedOutState,
      status: "start_failed",
      error: payload,
    }),
    signedIn: (_state, { payload }) => ({ ...signedOutState, ...payload, status: "signed_in" }),
    signedOut: (_state, { payload = null }) => ({ ...signedOutState, error: payload }),
    sessionChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { startFailed, signedIn, signedOut, sessionChanged } = sessionSlice.actions;
export default sessionSlice.reducer;

export function selectActiveCompany({ session }) {
  return session.companies.find(({ company }) => company.id === session.activeCompanyId) ?? null;
}

/** The server's time as an ISO instant, by this phone's clock and its last measured offset. */
export function selectNow({ session }) {
  return new Date(Date.now() + session.clockOffsetMs).toISOString();
}
