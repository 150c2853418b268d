export { NoteProof } from './components/note-proof.component';
export { proofRepository } from './proof.repository';
