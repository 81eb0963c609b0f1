export { SignInScreen as default } from '../../screens/account/entry-screens';
