export { RecipeScreen as default } from '../../screens/recipe/recipe-screen';
