export const BUCKET_NAME = "threadmark";

export const OBJECT_STORE_CREDENTIALS = {
  accessKeyId: "development",
  secretAccessKey: "development-secret",
  region: "us-east-1",
};

/** The settings that point the functions at an object store on `host` and `port`. */
export function getObjectStoreEnvironment(port, host = "127.0.0.1") {
  return {
    OBJECT_STORE_URL: `http://${host}:${port}/${BUCKET_NAME}`,
    OBJECT_STORE_REGION: OBJECT_STORE_CREDENTIALS.region,
    OBJECT_STORE_ACCESS_KEY_ID: OBJECT_STORE_CREDENTIALS.accessKeyId,
    OBJECT_STORE_SECRET_ACCESS_KEY: OBJECT_STORE_CREDENTIALS.secretAccessKey,
  };
}
