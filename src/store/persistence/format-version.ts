/** Raise it for a release that adds a kind of record or changes a stored shape, and give each changed shape its step. */
export const FORMAT_VERSION = 2;
