export { ServerScreen as default } from '../../screens/account/server-screen';
