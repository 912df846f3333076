export { DueDateScreen as default } from '@/screens/settings/due-date';
