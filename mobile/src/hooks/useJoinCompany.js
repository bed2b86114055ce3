import { useAction } from "./useAction.js";
import { useServices } from "./useServices.js";
import { useSession } from "./useSession.js";
import { useSessionActions } from "./useSessionActions.js";

/**
 * Two actions. `preview.run(code)` gives the invitation. `join.run(invitation, details)` accepts it
 * and opens the company; a user who is signed out gives a `password` in `details`.
 */
export function useJoinCompany() {
  const { api, createId } = useServices();
  const { user } = useSession();
  const { openCompany, refreshCompanies, signIn } = useSessionActions();
  const runCommand = (name, input) => api.runCommand(name, input, { requestId: createId() });

  async function authenticate({ email, has_account }, password) {
    if (has_account) return api.signIn(email, password);
    try {
      return await api.createAccount(email, password);
    } catch (error) {
      // An earlier attempt created the account and then lost its connection.
      if (error.code !== "email_in_use") throw error;
      return api.signIn(email, password);
    }
  }

  const preview = useAction(async (code) => {
    // An abandoned attempt leaves Firebase Auth signed in although the app is not.
    if (!user) await api.signOut();
    return { ...(await runCommand("previewInvitation", { code })), code };
  });

  const join = useAction(async (invitation, { password, display_name }) => {
    if (!user) await authenticate(invitation, password);
    const input = { code: invitation.code, ...(display_name && { display_name }) };
    const { company_id } = await runCommand("acceptInvitation", input);
    await (user ? refreshCompanies() : signIn(invitation.email, password));
    await openCompany(company_id);
  });

  return { preview, join };
}
