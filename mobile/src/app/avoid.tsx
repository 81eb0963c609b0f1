export { AvoidScreen as default } from '../screens/avoid/avoid-screen';
