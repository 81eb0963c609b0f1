export { ForgotPasswordScreen as default } from '../../screens/account/password-screens';
