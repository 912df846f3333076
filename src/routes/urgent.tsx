export { UrgentScreen as default } from '@/screens/urgent';
