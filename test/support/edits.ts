/** The input of a route that edits something, from someone who saw it like this. */
export const editOf = (seen, changes) => ({ params: seen, body: { from: seen, to: changes } });
