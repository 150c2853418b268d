export { NoteProof } from './components/note-proof.component';
