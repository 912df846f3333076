export { TabNavigator as default } from '@/navigators/tabs';
