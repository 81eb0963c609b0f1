export { ChangePasswordScreen as default } from '../../screens/account/password-screens';
