import { useAction } from "./useAction.js";
import { useServices } from "./useServices.js";
import { useSessionActions } from "./useSessionActions.js";

/** An action whose `run` takes `{ current_password, new_password }`. */
export function usePasswordChange() {
  const { api } = useServices();
  const { runOnline } = useSessionActions();
  return useAction(({ current_password, new_password }) =>
    runOnline(() => api.changePassword(current_password, new_password)),
  );
}

/** An action whose `run` takes `{ current_password }`, and ends on Sign in. */
export function useAccountDeletion() {
  const { api, createId } = useServices();
  const { refreshCompanies, runOnline, signOut } = useSessionActions();
  return useAction(async ({ current_password }) => {
    await runOnline(() => api.confirmPassword(current_password));
    await runOnline(() => api.runCommand("deleteAccount", {}, { requestId: createId() }));
    // Learning that the memberships have ended removes their data from this phone.
    await refreshCompanies().finally(() => signOut({ code: "account_deleted" }));
  });
}
