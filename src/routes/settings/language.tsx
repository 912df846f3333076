export { LanguageSettingScreen as default } from '@/screens/settings/language';
