export { MainTabs as default } from '../../screens/shell/navigators';
