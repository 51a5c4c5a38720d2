export { TabScreens as default } from '@/src/features/shell/tab-screens';
