export { PlanningScreen as default } from '@/src/features/planning/planning-screen';
