export { PlanJobScreen as default } from '@/src/features/planning/plan-job-screen';
