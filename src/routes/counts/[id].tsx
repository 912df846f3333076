export { CountDetailScreen as default } from '@/screens/count-detail';
