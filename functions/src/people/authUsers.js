import { getAdminAuth } from "../platform/firebaseAdmin.js";

export async function hasAuthUser(email) {
  const { users } = await getAdminAuth().getUsers([{ email }]);
  return users.length > 0;
}

/** Succeeds for a user who is already deleted, so that a retry does. */
export async function deleteAuthUser(userId) {
  try {
    await getAdminAuth().deleteUser(userId);
  } catch (error) {
    if (error.code !== "auth/user-not-found") throw error;
  }
}
