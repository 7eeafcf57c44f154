import { koreanWallClock, shownSubject, type LogAction } from '@pestwork/core';
import { numberFormats } from '../spreadsheets/cells';
import { DELETED_ACCOUNT, statusLabels } from '../spreadsheets/labels';
import type { TableColumn } from '../spreadsheets/write-table';
import type { ShownEntry } from './queries';

const actionLabels: Record<LogAction, string> = {
  create_project: '프로젝트 생성 Project created',
  edit_project: '프로젝트 수정 Project edited',
  import: '필지 가져오기 Import',
  add_parcel: '필지 추가 Parcel added',
  edit_parcel: '필지 수정 Parcel edited',
  remove_parcel: '필지 삭제 Parcel removed',
  assign: '배정 Assignment',
  status_change: '상태 변경 Status change',
  note: '메모 Note',
  correction: '기록 정정 Correction',
  refused_completion: '완료 미반영 Refused completion',
  accept_completion: '완료 인정 Completion accepted',
  dismiss_completion: '완료 반려 Completion dismissed',
  reset_request: '되돌리기 요청 Reset requested',
  accept_reset: '되돌리기 승인 Reset granted',
  dismiss_reset: '되돌리기 반려 Reset dismissed',
  reopen_decision: '반려 취소 Dismissal taken back',
  invite: '초대 Invitation',
  revoke_invitation: '초대 취소 Invitation revoked',
  join: '참여 Joined',
  leave: '나감 Left',
  remove_member: '팀원 내보내기 Member removed',
  export: '이력 내보내기 Export',
  report: '보고서 작성 Report',
  restore: '이 시각의 백업으로 복원 Restored to this time',
};

/** `names` has the team's, with namesakes told apart. */
export const historyColumns = (names: ReadonlyMap<string | null, string>): TableColumn<ShownEntry>[] => [
  {
    heading: ['일시', 'Time (KST)'],
    width: 19,
    format: numberFormats.time,
    value: (e) => koreanWallClock(e.clientTime),
  },
  {
    heading: ['작업자', 'Who'],
    width: 14,
    value: (e) =>
      e.action === 'restore' ? '서버 Server' : (names.get(e.userId) ?? e.userName ?? DELETED_ACCOUNT),
  },
  { heading: ['활동', 'Action'], width: 31, value: (e) => actionLabels[e.action] },
  { heading: ['필지', 'Parcel'], width: 22, value: (e) => e.parcelCode },
  { heading: ['이전 상태', 'From'], width: 21, value: (e) => e.fromStatus && statusLabels[e.fromStatus] },
  { heading: ['변경 상태', 'To'], width: 21, value: (e) => e.toStatus && statusLabels[e.toStatus] },
  { heading: ['사유', 'Reason'], width: 22, align: 'left', value: (e) => e.reason },
  { heading: ['메모', 'Note'], width: 22, align: 'left', value: (e) => e.note },
  { heading: ['기체번호', 'Aircraft'], width: 12, value: (e) => e.aircraftId },
  {
    heading: ['대상 팀원', 'Member'],
    width: 12,
    value: (e) =>
      names.get(e.subjectId) ?? e.subjectName ?? (shownSubject(e).subjectDeleted ? DELETED_ACCOUNT : null),
  },
  { heading: ['건수', 'Count'], width: 8, value: (e) => e.count },
  { heading: ['위도', 'Latitude'], width: 10, format: numberFormats.degrees, value: (e) => e.lat },
  { heading: ['경도', 'Longitude'], width: 11, format: numberFormats.degrees, value: (e) => e.lng },
  {
    heading: ['서버 기록', 'Recorded (KST)'],
    width: 19,
    format: numberFormats.time,
    value: (e) => koreanWallClock(e.serverTime),
  },
  { heading: ['시각 보정', 'Adjusted'], width: 10, value: (e) => (e.timeAdjusted ? '예 Yes' : null) },
  { heading: ['소재지', 'Address'], width: 34, align: 'left', value: (e) => e.parcelAddress },
  {
    heading: ['정정한 방제 일시', 'Sprayed at (KST)'],
    width: 19,
    format: numberFormats.time,
    value: (e) => e.completedAt && koreanWallClock(e.completedAt),
  },
];
