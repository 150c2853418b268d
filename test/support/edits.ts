/** The input of a route that edits a record, from someone who saw it like this. */
export const editOf = (seen, changes) => ({ params: seen, body: { ...seen, ...changes, seen } });
