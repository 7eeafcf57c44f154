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
    [{ 리: '들녘리', 산여부: '여', 본번: 7 }, '들녘리 산 7'],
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
    [{ 마을명: '솔뫼1리', 농지소재지: '들녘리', 지번: '12-1' }, '들녘리 12-1'],
    [{ 주소: '새들면 중앙로 12', 지번: '들녘리 13' }, '들녘리 13'],
    [{ 소재지: '안동 풍천면', 리: '하회리', 지번: 12 }, '안동 풍천면 하회리 12'],
    [{ 소재지: '김제시 교월동', 법정동: '복죽동', 지번: 12 }, '김제시 교월동 복죽동 12'],
    [{ 시군: '정읍시', 법정동: '상동', 지번: 12 }, '정읍시 상동 12'],
    [{ 리: '들녘리', 구분: '임야', 본번: 13 }, '들녘리 산 13'],
    [{ 리: '들녘리', 지목: '임야', 본번: 13 }, '들녘리 13'],
    [{ 리: '들녘리', 번지: 12, 호: 1 }, '들녘리 12-1'],
    [{ 읍면동: '신풍동', 리: '신풍동', 지번: 12 }, '신풍동 12'],
    [{ 읍면: '새들면', 지번: '들녘리 12-1' }, '새들면 들녘리 12-1'],
    [{ 성명: '김농부', 주소: '가온읍 중앙로 5', 리: '들녘리', 지번: '12-1' }, '들녘리 12-1'],
    [{ 성명: '김농부', 주소: '가람면 솔뫼리', 리: '들녘리', 지번: '12-1' }, '들녘리 12-1'],
  ])('%j is %s, which is also the code', async (cells, address) => {
    expect(await readOne(cells)).toMatchObject({ code: address, address });
  });

  test.each([
    ['산여부', [1, 2], ['들녘리 1', '들녘리 산 2']],
    ['산구분', [0, 1], ['들녘리 1', '들녘리 산 2']],
    ['산여부', [1, 1], ['mountain_unclear', 'mountain_unclear']],
  ])('takes %s %j by the whole column', async (heading, marks, codes) => {
    const lines = await read([['리', heading, '본번'], ...marks.map((mark, at) => ['들녘리', mark, at + 1])]);
    expect(lines.map(({ code }) => code)).toEqual(codes);
  });

  test('is refused where 상동 could be a place or a ditto', async () => {
    const lines = await read([
      ['성명', '법정동', '지번'],
      ['김농부', '수성동', 1],
      ['상동', '상동', 2],
      ['이농부', '상동', 3],
    ]);
    expect(lines.map(({ code }) => code)).toEqual(['수성동 1', '수성동 2', 'ditto_unclear']);
  });

  test('keeps bare lots in the address column, as the result list writes them', async () => {
    const lines = await read([
      ['필지번호', '리', '지번', '소재지'],
      ['A', null, '12-1', '12-1'],
      ['B', null, '13', '13'],
      ['C', '들녘리', '12', '새들면 들녘리 12'],
    ]);
    expect(lines.map(({ address }) => address)).toEqual(['12-1', '13', '새들면 들녘리 12']);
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

  test('a caution is read from whichever column it is in', async () => {
    const table = [
      ['소재지', '주의사항', '품종', '비고'],
      ['들녘리 1', '전선', null, '친환경'],
      ['들녘리 2', null, '양봉장 인접', null],
    ];
    expect(await read(table, (sheet) => sheet.mergeCells('C3:D3'))).toMatchObject([
      { caution: '전선\n친환경' },
      { caution: '양봉장 인접' },
    ]);
  });

  test("a phone is never another grower's, nor what a failed look-up left", async () => {
    const phones = [1012345678, null, '〃', 0, { error: '#N/A' }, '010'];
    const table = [['소재지', '연락처'], ...phones.map((phone, at) => [`들녘리 ${at + 1}`, phone])];
    expect(await read(table, (sheet) => (sheet.getCell('B2').numFmt = '###-####-####'))).toMatchObject(
      phones.map((_, at) => ({ areaM2: 1983.48, growerPhone: at ? undefined : '010-1234-5678' })),
    );
  });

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
