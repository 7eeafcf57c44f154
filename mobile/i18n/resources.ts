import enAccount from './en/account.json';
import koAccount from './ko/account.json';
import enCommon from './en/common.json';
import enOrganising from './en/organising.json';
import koCommon from './ko/common.json';
import koOrganising from './ko/organising.json';

export const en = {
  ...enCommon,
  ...enOrganising,
  ...enAccount,
};

export const ko: typeof en = {
  ...koCommon,
  ...koOrganising,
  ...koAccount,
};
