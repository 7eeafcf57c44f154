import { describe, expect, test } from 'vitest';
import { workbookOf } from '../../testing/workbooks';
import { readList } from './read-list';

/** Reads these columns, with an area and a position added to each row. */
async function read([headings, ...rows], adjust?) {
  const table = [
    [...headings, '면적(평)', '위도', '경도'],
    ...rows.map((row) => [...row, 600, 35.8, 126.88]),
  ];
  const { parcels, errors, mappingProblems } = await readList(await workbookOf(table, adjust));
  expect(mappingProblems).toEqual([]);
  return [...parcels, ...errors].sort((a, b) => a.row - b.row);
}
const readOne = async (cells) => (await read([Object.keys(cells), Object.values(cells)]))[0];

describe('an address spread over columns', () => {
  test.each([
    [{ 읍면: '새들면', 리: '들녘리', 지번: '12-1' }, '새들면 들녘리 12-1'],
    [
      { '시/도': '전북', '시/군': '가온군', '읍/면/동': '새들면', 법정리: '새들리', 번지: '산7번지' },
      '전북 가온군 새들면 새들리 산 7',
    ],
    [{ 리: '들녘리', 본번: 12, 부번: 1 }, '들녘리 12-1'],
    [{ 리: '들녘리', 본번: '0012', 부번: '0000' }, '들녘리 12'],
    [{ 리: '들녘리', 지번: '산 12-10', 본번: 12, 부번: 10 }, '들녘리 산 12-10'],
    [{ 리: '들녘리', 산: '산', 본번: 7, 부번: 0 }, '들녘리 산 7'],
    [{ 리: '들녘리', 구분: '산', 본번: 7 }, '들녘리 산 7'],
    [{ 리: '들녘리', 대장구분: 1, 본번: 7 }, '들녘리 7'],
    [{ 리: '들녘리', 대장구분: 2, 본번: 7 }, '들녘리 산 7'],
    [{ 리: '들녘리', 산여부: 1, 본번: 7 }, '들녘리 산 7'],
    [{ 소재지: '가온군 새들면 들녘리', 지번: '12-1' }, '가온군 새들면 들녘리 12-1'],
    [{ 소재지: '가온군 새들면', 리: '들녘리', 지번: '12-1' }, '가온군 새들면 들녘리 12-1'],
    [
      { 소재지: '들녘리 12-1', 시군: '가온군', 읍면: '새들면', 리: '들녘리', 지번: '12-1' },
      '가온군 새들면 들녘리 12-1',
    ],
    [{ 읍면: '새들', 소재지: '새들면 들녘리 12-1' }, '새들면 들녘리 12-1'],
    [{ 읍면: '가람면', 마을: '솔뫼', 농지소재지: '새들면 들녘리 12-1' }, '새들면 들녘리 12-1'],
    [{ 주소: '가온군 새들면', 상세주소: '들녘리 12-1' }, '가온군 새들면 들녘리 12-1'],
    [{ 소재지: '새들면 들녘리', 지번: '들녘리 12-1' }, '새들면 들녘리 12-1'],
    [{ 소재지: '들녘리', 지번: '12-1' }, '들녘리 12-1'],
    [{ '주소(읍면)': '새들면', '주소(리)': '들녘리', '주소(지번)': '12-1' }, '새들면 들녘리 12-1'],
    [{ 읍면동: '신풍동', 리: '신풍동', 지번: 12 }, '신풍동 12'],
    [{ 읍면: '새들면', 지번: '들녘리 12-1' }, '새들면 들녘리 12-1'],
    [{ 성명: '김농부', 주소: '가온읍 중앙로 5', 리: '들녘리', 지번: '12-1' }, '들녘리 12-1'],
    [{ 성명: '김농부', 주소: '가람면 솔뫼리', 리: '들녘리', 지번: '12-1' }, '들녘리 12-1'],
  ])('%j is %s, which is also the code', async (cells, address) => {
    expect(await readOne(cells)).toMatchObject({ code: address, address });
  });

  test('is found under headings merged over its parts', async () => {
    const table = [
      ['소재지', null, null, '지번', null],
      ['가온군', '새들면', '들녘리', 12, 1],
    ];
    const lines = await read(table, (sheet) =>
      ['A1:C1', 'D1:E1'].forEach((range) => sheet.mergeCells(range)),
    );
    expect(lines).toMatchObject([{ address: '가온군 새들면 들녘리 12-1' }]);
  });

  test('is refused when its lot or village is missing, contradicted or turned into a date', async () => {
    const lines = await read([
      ['소재지', '리', '지번'],
      ['새들면', '들녘리', '12-1'],
      ['새들면', null, '13'],
      ['새들면', '들녘리', null],
      ['새들면 들녘리 14', '들녘리', '15'],
      ['새들면', '들녘리', new Date('2027-12-01')],
      ['새들면', '들녘리', '12월 01일'],
    ]);
    expect(lines.map(({ code }) => code)).toEqual([
      '새들면 들녘리 12-1',
      'required',
      'required',
      'lot_conflict',
      'became_date',
      'became_date',
    ]);
  });
});

describe('growers', () => {
  test.each([
    [['성명', '연락처', '비고']],
    [['농가명', '휴대폰 번호', '특이사항']],
    [['신청인 성명', '전화번호', '방제 시 주의사항']],
    [['경작자', 'H.P', '요청사항']],
    [["Farmer's name", 'Tel.', 'Remarks']],
    [['농가\nGrower', '연락처 Phone', '주의사항 (Caution)']],
  ])('%j are suggested', async (headings) => {
    expect(
      await read([
        ['소재지', ...headings],
        ['들녘리 1', '김농부', 1012345678, '벌통\n전선'],
      ]),
    ).toMatchObject([{ grower: '김농부', growerPhone: '01012345678', caution: '벌통\n전선' }]);
  });

  test('merged cells and ditto marks are filled down, and blanks are not', async () => {
    const table = [
      ['성명', '연락처', '비고', '리', '지번'],
      ['김농부', '010-1111-2222', '벌통', '들녘리', 1],
      [null, null, null, null, 2],
      ['〃', '"', '상동', '〃', 3],
      [null, '-', '없음', '솔뫼리', 4],
    ];
    const lines = await read(table, (sheet) =>
      [...'ABCD'].forEach((letter) => sheet.mergeCells(`${letter}2:${letter}3`)),
    );
    expect(
      lines.map(({ code, grower, growerPhone, caution }) => [code, grower, growerPhone, caution]),
    ).toEqual([
      ...[1, 2, 3].map((lot) => [`들녘리 ${lot}`, '김농부', '010-1111-2222', '벌통']),
      ['솔뫼리 4', undefined, undefined, undefined],
    ]);
  });

  test.each(['이메일', 'E-mail', '농가 이메일', '이메일(신청인)'])(
    'their %s is never the assignee',
    async (heading) => {
      const lines = await read([
        ['소재지', '농가명', heading],
        ['들녘리 1', '김농부', 'kim@example.com'],
        ['들녘리 2', '이농부', '없음'],
      ]);
      expect(lines).toMatchObject(
        ['김농부', '이농부'].map((grower) => ({ grower, assigneeEmail: undefined })),
      );
    },
  );

  test("what follows 담당자 is the pilot's", async () => {
    expect(await readOne({ 소재지: '들녘리 1', 담당자: '이기사', 이메일: 'lee@example.com' })).toMatchObject({
      assigneeEmail: 'lee@example.com',
    });
    expect(await readOne({ 소재지: '들녘리 1', 담당자: '이기사', 연락처: '010-1111-2222' })).toMatchObject({
      grower: undefined,
      growerPhone: undefined,
    });
  });
});
