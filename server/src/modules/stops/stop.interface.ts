/**
 * For each invoice of an imported stop, a digest of what the file said. It tells a mended file,
 * which updates the stop, from the same file again, which must not undo an operator's edits.
 */
export type StopSources = Record<string, string>;
