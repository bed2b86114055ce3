import { createSlice } from "@reduxjs/toolkit";

const connectionSlice = createSlice({
  name: "connection",
  initialState: { isOnline: true, lastContactAt: null },
  reducers: {
    connectionChanged: (state, { payload }) => ({ ...state, isOnline: payload }),
    serverContacted: (state, { payload }) => ({ ...state, lastContactAt: payload }),
  },
});

export const { connectionChanged, serverContacted } = connectionSlice.actions;
export default connectionSlice.reducer;
