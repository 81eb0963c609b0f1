export { CookScreen as default } from '../../screens/cook/cook-screen';
