import { router } from 'expo-router';

/** Goes to the previous screen, or to Home when a link opened this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
