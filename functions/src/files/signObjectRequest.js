import { AppError } from "@threadmark/domain";
import { AwsV4Signer } from "aws4fetch";

const URL_LIFETIME_S = 15 * 60;
const REQUIRED_SETTINGS = [
  "OBJECT_STORE_URL",
  "OBJECT_STORE_ACCESS_KEY_ID",
  "OBJECT_STORE_SECRET_ACCESS_KEY",
];

const signingKeyCache = new Map();

function readObjectStoreSettings() {
  const missingName = REQUIRED_SETTINGS.find((name) => !process.env[name]);
  if (missingName) {
    throw new AppError("file_storage_unavailable", `The setting ${missingName} is not set`);
  }
  return {
    bucketUrl: process.env.OBJECT_STORE_URL.replace(/\/$/, ""),
    accessKeyId: process.env.OBJECT_STORE_ACCESS_KEY_ID,
    secretAccessKey: process.env.OBJECT_STORE_SECRET_ACCESS_KEY,
    region: process.env.OBJECT_STORE_REGION ?? "us-east-1",
  };
}

/** A short-lived URL for one request. The request must carry exactly the values in `headers`. */
export async function signObjectRequest(method, path, headers = {}) {
  const { bucketUrl, ...credentials } = readObjectStoreSettings();
  const signer = new AwsV4Signer({
    ...credentials,
    method,
    url: `${bucketUrl}/${path}?X-Amz-Expires=${URL_LIFETIME_S}`,
    headers,
    service: "s3",
    signQuery: true,
    allHeaders: true,
    cache: signingKeyCache,
  });
  return (await signer.sign()).url.toString();
}
