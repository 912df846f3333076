export { RootNavigator as default } from '@/navigators/root';
export { CrashScreen as ErrorBoundary } from '@/screens/crash';
