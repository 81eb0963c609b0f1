export { CreateAccountScreen as default } from '../../screens/account/entry-screens';
