export { ResetPasswordScreen as default } from '../screens/account/password-screens';
