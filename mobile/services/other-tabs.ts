import type { OtherTabs } from './app-services';

export const findOtherTabs = (): OtherTabs | null => null;
