import { AppError, serializeError } from "@threadmark/domain";
import { HttpsError, onCall } from "firebase-functions/v2/https";
import { runCommand } from "./runCommand.js";

/** One callable serves every command, so a rarely used one does not wait for a cold start. */
export const executeCommand = onCall(
  { timeoutSeconds: 300 },
  async ({ auth, data, rawRequest }) => {
    const caller = {
      userId: auth?.uid ?? null,
      email: auth?.token.email ?? null,
      authenticatedAtMs: auth ? auth.token.auth_time * 1000 : null,
      ipAddress: rawRequest.ip ?? null,
    };
    try {
      return await runCommand(caller, data);
    } catch (error) {
      if (error instanceof AppError) {
        throw new HttpsError("failed-precondition", error.message, serializeError(error));
      }
      // Clients cannot tell "internal" from a lost connection, so a fault is sent with its own code.
      console.error(`Command "${data?.name}" failed`, error);
      throw new HttpsError("unknown", "The command failed", { code: "server_error" });
    }
  },
);
