export { CountScreen as default } from '@/screens/count';
