import { MyRequestsScreen } from '@/src/features/requests/my-requests-screen';

export default MyRequestsScreen;
