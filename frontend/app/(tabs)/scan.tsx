import { ScanScreen } from '@/src/features/scan/scan-screen';

export default ScanScreen;
