export { AllScreen as default } from '../../screens/all/all-screen';
