import { router } from 'expo-router';

/** A page that was opened by a link has nothing behind it, and goes to Now. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openTab(href: string): void {
  // From a page above the tabs, `navigate` would stack a second set of them.
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
