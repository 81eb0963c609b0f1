export { NoteScreen as default } from '../../screens/note/note-screen';
