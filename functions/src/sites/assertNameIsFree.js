import { AppError, SITE_LEVELS } from "@threadmark/domain";

/** Two unarchived locations with one parent and one name could not be told apart in a report. */
export async function assertNameIsFree(store, collection, location) {
  const { parentField } = SITE_LEVELS[collection];
  const { name } = location;
  const namesakes = await store.list(collection, {
    [parentField]: location[parentField],
    name,
    archived: false,
  });
  if (namesakes.some(({ id }) => id !== location.id)) {
    throw new AppError("name_in_use", `${collection} already has "${name}" under this parent`, {
      name,
    });
  }
}
