export { ConfirmScreen as default } from '@/src/features/completion/confirm-screen';
