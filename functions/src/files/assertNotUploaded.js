import { AppError } from "@threadmark/domain";

/** The id exists when a response was lost and the user changed a field before trying again. */
export async function assertNotUploaded(store, collection, id) {
  if (await store.get(collection, id)) {
    throw new AppError("already_uploaded", `${collection}/${id} already exists`);
  }
}
