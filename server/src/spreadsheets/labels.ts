import type { AddressPart, ImportField, Status } from '@pestwork/core';
import { numberFormats } from './cells';
import type { ColumnLook } from './write-table';

export const DELETED_ACCOUNT = '탈퇴한 사용자 Deleted account';
export const TOTAL = '합계 Total';

export const statusLabels: Record<Status, string> = {
  pending: '대기 Pending',
  in_progress: '작업 중 In progress',
  completed: '완료 Completed',
  interrupted: '중단 Interrupted',
  excluded: '제외 Excluded',
};

const { text, amount } = numberFormats;

/** The columns that the template and the result list share, under headings that the import knows. */
export const listColumns: Record<Exclude<ImportField, AddressPart | 'unit'>, ColumnLook> = {
  code: { heading: ['필지번호', 'Parcel code'], width: 24, format: text },
  address: { heading: ['소재지', 'Address'], width: 40, format: text, align: 'left' },
  area: { heading: ['면적(㎡)', 'Area (m²)'], width: 14, format: amount, align: 'right' },
  lat: { heading: ['위도', 'Latitude'], width: 13 },
  lng: { heading: ['경도', 'Longitude'], width: 13 },
  polygon: { heading: ['경계', 'WKT polygon'], width: 30, format: text, oneLine: true },
  assignee: { heading: ['담당자 이메일', 'Assignee e-mail'], width: 28, format: text },
  grower: { heading: ['농가', 'Grower'], width: 14 },
  growerPhone: { heading: ['농가 연락처', 'Phone'], width: 16, format: text },
  caution: { heading: ['주의사항', 'Caution'], width: 30, format: text, align: 'left' },
};
