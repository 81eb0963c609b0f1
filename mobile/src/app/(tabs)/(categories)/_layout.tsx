export { ScreenStack as default } from '../../../screens/shell/navigators';
export const unstable_settings = { anchor: 'index' };
