import { limits } from '../limits';
import { formatNumber } from '../rules/format-number';
import type { RefusalEntries } from './entries';

export const fileRefusals = {
  file_too_large: [
    413,
    `A file can be up to ${limits.importBytes / 1024 ** 2} MB. Split the list into several files.`,
  ],
  too_many_rows: [
    413,
    `A file can hold up to ${formatNumber(limits.importRows)} parcels. Split the list into several files.`,
  ],
  file_too_complex: [413, 'This workbook is too heavy to read. Copy the parcel list into a new workbook.'],
  file_is_xls: [400, 'This is an old .xls file. Save it as an Excel workbook (.xlsx).'],
  file_is_csv: [400, 'This is a CSV or text file. Open it and save it as an Excel workbook (.xlsx).'],
  file_protected: [400, 'This file is password-protected. Save a copy without the password.'],
  file_not_xlsx: [400, 'This is not an .xlsx file. Save the list as an Excel workbook (.xlsx).'],
  file_damaged: [400, 'This file is damaged. Open it in a spreadsheet program and save it again.'],
  file_empty: [400, 'This file is empty. Choose the file that holds the parcel list.'],
  mapping_incomplete: [422, 'Choose a column for each needed field.'],
  export_too_large: [
    422,
    `An export holds up to ${formatNumber(limits.exportRows)} rows. Narrow the filter.`,
  ],
  summary_outdated: [409, 'The work has changed since this summary. Check the new one, then generate again.'],
  nothing_to_report: [422, 'No parcel was completed in this period.'],
} as const satisfies RefusalEntries;
