export { DeleteAllScreen as default } from '@/screens/settings/delete-all';
