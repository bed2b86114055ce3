import { AppError } from "@threadmark/domain";

/**
 * A server in memory with the rules that matter to the queue: a document is created once, by its
 * author, under an existing pin, while the subscription is active.
 */
export function createModelServer({ company, members, drawing }) {
  const documents = new Map();
  const storedFiles = new Set();
  const getDocument = (collection, id) => documents.get(`${collection}/${id}`) ?? null;
  const setDocument = (collection, document) =>
    documents.set(`${collection}/${document.id}`, document);
  const isActive = () => getDocument("companies", company.id).subscription_status === "active";

  setDocument("companies", company);
  setDocument("drawings", drawing);
  members.forEach((member) => setDocument("memberships", member));

  function isWriteAllowed(member, { type, collection, id, data }) {
    const existing = getDocument(collection, id);
    if (type === "update")
      return existing?.created_by === member.user_id && existing.request_id !== data.request_id;
    const hasParent = !data.pin_id || getDocument("pins", data.pin_id) !== null;
    return !existing && hasParent && data.created_by === member.user_id;
  }

  return {
    readDocument: async (collection, id) => getDocument(collection, id),
    hasFile: async (path) => storedFiles.has(path),
    setSubscription: async (status) =>
      setDocument("companies", { ...company, subscription_status: status }),

    connect: async (member) => ({
      api: {
        readDocument: async (collection, id) => getDocument(collection, id),
        async commitWrites(writes) {
          if (!isActive() || !writes.every((write) => isWriteAllowed(member, write))) {
            throw new AppError(
              "permission_denied",
              `The rules refused the batch; subscription active: ${isActive()}`,
            );
          }
          for (const { collection, id, data } of writes) {
            setDocument(collection, { ...getDocument(collection, id), ...data, id });
          }
        },
      },
      mediaStore: {
        async upload(_uri, path) {
          const [, collection, id] = path.split("/");
          if (!isActive()) throw new AppError("subscription_lapsed", "The subscription has lapsed");
          if (getDocument(collection, id)?.created_by !== member.user_id) {
            throw new AppError("permission_denied", `The caller does not own "${path}"`);
          }
          storedFiles.add(path);
        },
      },
    }),
  };
}
