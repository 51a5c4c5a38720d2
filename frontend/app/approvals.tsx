export { ApprovalsScreen as default } from '@/src/features/histories/approvals-screen';
