export { byPath, findOccurrences } from './note-check.service';
export { namesAt } from './note.service';
