import {
  AppError,
  assertFileSize,
  assertPermitted,
  idSchema,
  parseInput,
  serializeError,
} from "@threadmark/domain";
import { onRequest } from "firebase-functions/v2/https";
import { documentReader } from "../platform/documentStore.js";
import { getAdminAuth } from "../platform/firebaseAdmin.js";
import { readMemberContext } from "../platform/readMemberContext.js";

// A file is decoded in memory, so an instance takes one at a time.
const FUNCTION_OPTIONS = { cors: true, memory: "2GiB", concurrency: 1, timeoutSeconds: 120 };

async function readCallerId(request) {
  const idToken = request.get("Authorization")?.replace(/^Bearer /, "") ?? "";
  try {
    return (await getAdminAuth().verifyIdToken(idToken)).uid;
  } catch (error) {
    throw new AppError("signed_out", `The bearer token was refused: ${error.code}`);
  }
}

function parseQueryInput(schema, text = "{}") {
  let input;
  try {
    input = JSON.parse(text);
  } catch {
    throw new AppError("invalid_input", 'The query parameter "input" is not JSON');
  }
  return parseInput(schema, input);
}

async function handleRequest(request, { maxBytes, schema, isPermitted, run }) {
  const now = new Date().toISOString();
  const userId = await readCallerId(request);
  const companyId = parseInput(idSchema, request.query.company_id);
  const memberContext = await readMemberContext({ store: documentReader, userId, companyId, now });
  assertPermitted(isPermitted(memberContext.membership), "send a file to this function");
  const input = parseQueryInput(schema, request.query.input);
  assertFileSize(request.rawBody?.length ?? 0, maxBytes);
  return run({ store: documentReader, now, ...memberContext }, request.rawBody, input);
}

/**
 * An HTTP function that takes a file as its raw body, from a member of an active company.
 *
 * `endpoint` is `{ maxBytes, schema, isPermitted(membership), run(context, bytes, input) }`. The
 * query holds `company_id`, and `input` as JSON. The response is `{ result }` or `{ error }`.
 */
export function createFileEndpoint(endpoint) {
  return onRequest(FUNCTION_OPTIONS, async (request, response) => {
    try {
      response.json({ result: await handleRequest(request, endpoint) });
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      response.status(400).json({ error: serializeError(error) });
    }
  });
}
