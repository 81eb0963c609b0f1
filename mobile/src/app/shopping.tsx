export { ShoppingScreen as default } from '../screens/shopping/shopping-screen';
