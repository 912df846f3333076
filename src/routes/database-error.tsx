export { DatabaseErrorScreen as default } from '@/screens/database-error';
