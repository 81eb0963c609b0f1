export { CategoryScreen as default } from '../../../../screens/category/category-screen';
