import { getAdminAuth } from "../platform/firebaseAdmin.js";

/** The id of the user who signs in with `email`, or null. */
export async function findAuthUserId(email) {
  const { users } = await getAdminAuth().getUsers([{ email }]);
  return users[0]?.uid ?? null;
}

/** Succeeds for a user who is already deleted, so that a retry does. */
export async function deleteAuthUser(userId) {
  try {
    await getAdminAuth().deleteUser(userId);
  } catch (error) {
    if (error.code !== "auth/user-not-found") throw error;
  }
}
