export { NotFoundScreen as default } from '@/src/features/shell/not-found-screen';
