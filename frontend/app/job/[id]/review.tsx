export { ReviewScreen as default } from '@/src/features/completion/review-screen';
