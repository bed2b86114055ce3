import { AppError } from "@threadmark/domain";
import * as sdk from "firebase/auth";
import { runRequest } from "./runRequest.js";

function describeUser(user) {
  return user && { id: user.uid, email: user.email };
}

export function createAuthClient(auth) {
  async function getSignedInUser() {
    await auth.authStateReady();
    if (!auth.currentUser) throw new AppError("signed_out", "No user is signed in");
    return auth.currentUser;
  }

  async function confirmPassword(password) {
    const user = await getSignedInUser();
    await sdk.reauthenticateWithCredential(
      user,
      sdk.EmailAuthProvider.credential(user.email, password),
    );
    return user;
  }

  return {
    signIn: (email, password) =>
      runRequest(async () =>
        describeUser((await sdk.signInWithEmailAndPassword(auth, email, password)).user),
      ),

    createAccount: (email, password) =>
      runRequest(async () =>
        describeUser((await sdk.createUserWithEmailAndPassword(auth, email, password)).user),
      ),

    signOut: () => sdk.signOut(auth),

    /** Resolves alike for an unknown address, so that it does not reveal who has an account. */
    async sendPasswordReset(email) {
      try {
        await runRequest(() => sdk.sendPasswordResetEmail(auth, email));
      } catch (error) {
        if (error.code !== "wrong_credentials") throw error;
      }
    },

    confirmPassword: (password) => runRequest(() => confirmPassword(password).then(describeUser)),

    changePassword: (currentPassword, newPassword) =>
      runRequest(async () =>
        sdk.updatePassword(await confirmPassword(currentPassword), newPassword),
      ),

    getIdToken: () => runRequest(async () => (await getSignedInUser()).getIdToken()),

    /** Calls `onUser` with `{ id, email }` or null, once restored and after each change. */
    watchUser: (onUser) => sdk.onAuthStateChanged(auth, (user) => onUser(describeUser(user))),
  };
}
