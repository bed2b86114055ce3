import { bindActionCreators } from "@reduxjs/toolkit";
import { useMemo } from "react";
import { useDispatch } from "react-redux";
import { closeCompany, openCompany } from "../context/store/companyThunks.js";
import {
  refreshCompanies,
  restoreSession,
  runOnline,
  signIn,
  signOut,
} from "../context/store/sessionThunks.js";

const ACTIONS = {
  closeCompany,
  openCompany,
  refreshCompanies,
  restoreSession,
  runOnline,
  signIn,
  signOut,
};

export function useSessionActions() {
  const dispatch = useDispatch();
  return useMemo(() => bindActionCreators(ACTIONS, dispatch), [dispatch]);
}
