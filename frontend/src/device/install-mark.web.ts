import type { installMark as phoneMark } from './install-mark';

const KEY = 'millwright.installed';

export const installMark: typeof phoneMark = {
  exists: () => localStorage.getItem(KEY) !== null,
  leave: () => localStorage.setItem(KEY, '1'),
};
