import enAccount from './en/account.json';
import koAccount from './ko/account.json';
import enCommon from './en/common.json';
import enOrganising from './en/organising.json';
import koCommon from './ko/common.json';
import enWork from './en/work.json';
import koWork from './ko/work.json';
import koOrganising from './ko/organising.json';
import enRecords from './en/records.json';
import koRecords from './ko/records.json';

export const en = {
  ...enCommon,
  ...enWork,
  ...enOrganising,
  ...enAccount,
  ...enRecords,
};

export const ko: typeof en = {
  ...koCommon,
  ...koWork,
  ...koOrganising,
  ...koAccount,
  ...koRecords,
};
