import enCommon from './en/common.json';
import koCommon from './ko/common.json';

export const en = {
  ...enCommon,
};

export const ko: typeof en = {
  ...koCommon,
};
