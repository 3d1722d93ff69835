export { AccountNavigator as default } from '@/features/shell/AccountNavigator';

/** A screen that is opened by a link still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };
