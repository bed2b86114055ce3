import { AwsV4Signer } from "aws4fetch";
import { OBJECT_STORE_CREDENTIALS } from "./objectStoreSettings.js";

const AMZ_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)Z$/;

function isCurrent(parameters) {
  const signedAt = parameters.get("X-Amz-Date").replace(AMZ_DATE_PATTERN, "$1-$2-$3T$4:$5:$6Z");
  return Date.now() <= Date.parse(signedAt) + Number(parameters.get("X-Amz-Expires")) * 1000;
}

/** Checks the AWS Signature Version 4 in the query of `url` against the request that arrived. */
export async function hasValidSignature(request, url) {
  const parameters = url.searchParams;
  const requiredNames = ["X-Amz-Signature", "X-Amz-SignedHeaders", "X-Amz-Date"];
  if (!requiredNames.every((name) => parameters.has(name)) || !isCurrent(parameters)) return false;

  const unsignedUrl = new URL(url);
  unsignedUrl.searchParams.delete("X-Amz-Signature");
  const headerNames = parameters.get("X-Amz-SignedHeaders").split(";");
  const signer = new AwsV4Signer({
    ...OBJECT_STORE_CREDENTIALS,
    method: request.method,
    url: unsignedUrl.toString(),
    headers: headerNames.map((name) => [name, request.headers[name] ?? ""]),
    datetime: parameters.get("X-Amz-Date"),
    service: "s3",
    signQuery: true,
    allHeaders: true,
  });
  return (await signer.signature()) === parameters.get("X-Amz-Signature");
}
