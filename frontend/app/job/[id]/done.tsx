export { DoneScreen as default } from '@/src/features/completion/done-screen';
