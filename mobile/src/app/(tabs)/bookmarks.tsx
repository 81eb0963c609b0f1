export { BookmarksScreen as default } from '../../screens/bookmarks/bookmarks-screen';
