/**
 * Replaces `text` in the app's one-off Firestore reads, for a state that the sample data lacks.
 * Listeners get no answer from then on, since theirs would restore the stored values.
 */
export async function replaceInResponses(phone, text, replacement) {
  await phone.page.route(/Listen\/channel/, () => {});
  await phone.page.route(/documents:(runQuery|batchGet)/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll(text, replacement) });
  });
}
