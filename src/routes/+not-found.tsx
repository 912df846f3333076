export { NotFound as default } from '@/components/feedback/not-found';
