export { WorkScreen as default } from '@/src/features/jobs/work-screen';
