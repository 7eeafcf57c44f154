import { importFields, type AreaUnit, type ImportField } from '@pestwork/core';
import { fold, unitNamed } from './area-units';

const FIELD = '(?:필지|농지|토지|경작지|방제|방제지|parcel|field|plot|land|site)';
const CENTRE = '(?:좌표|위치|중심|중심점|중심좌표|gps|cent(?:er|re|roid)|parcel|field|필지)?';
const WORKER = '(?:담당자?|작업자|조종사|조종자|기사|방제자|assignee|assignedto|pilot|worker)';
const EMAIL = '(?:이메일|전자우편|메일|email|mail)(?:주소|address)?';
const AREA =
  /^(?:[가-힣]*면적|(?:parcel|field|plot|land|total|spray|crop)?(?:area|size)|넓이|평수)(?:in)?(.*)$/;

/**
 * Headings for each field, the surest first. A row counter (연번, No.), a lot number (지번) and a
 * grower's home address (경영체주소) are left out on purpose: they look right and are wrong.
 */
const HEADINGS: Record<ImportField, string[]> = {
  code: [
    `${FIELD}(?:번호|코드|code|id|no|number)`,
    `${FIELD}?고유번호(?:pnu)?|pnu(?:코드|번호|code)?`,
    '팜맵(?:id|아이디|번호)|farmmapid',
    '코드|code|관리번호',
  ],
  address: [
    `${FIELD}?소재지(?:주소|지번)?|${FIELD}(?:주소|address|위치|location)`,
    '지번주소',
    '주소|address|addr',
    '위치|location',
  ],
  grower: ['grower|농가'],
  growerPhone: ['phone|연락처'],
  caution: ['caution|주의사항'],
  area: [AREA.source],
  lat: [`${CENTRE}(?:위도|latitude|lat)y?(?:좌표|deg|degrees|dd|wgs84)?`, 'y(?:좌표)?|좌표y'],
  lng: [`${CENTRE}(?:경도|longitude|long|lng|lon)x?(?:좌표|deg|degrees|dd|wgs84)?`, 'x(?:좌표)?|좌표x'],
  polygon: [
    `${FIELD}?(?:wkt)?(?:wkt|geometry|geom|thegeom|polygon|boundary|outline|shape|폴리곤|경계|도형|공간정보)(?:wkt|좌표)?`,
  ],
  assignee: [`${WORKER}(?:${EMAIL})?`, EMAIL],
};

const patterns = importFields.flatMap((field) =>
  HEADINGS[field].map((source, rank) => ({ field, rank, pattern: new RegExp(`^(?:${source})$`) })),
);

/** In brackets after a heading, these say that the column is about a person and not the field. */
const ABOUT_GROWER = /경영체|경영주|농가|농업인|신청|소유|거주|자택|grower|farmer|owner|home/;
const FORM_HINT = /^(필수|선택|required|optional)$/;

const lettersOf = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, '');

export interface HeadingMatch {
  field: ImportField;
  /** 0 is the surest. */
  rank: number;
  /** For an area: its unit, 'unknown' for one that cannot be used, or undefined when none is named. */
  unit?: AreaUnit | 'unknown';
}

function unitAmong(words: string[]): HeadingMatch['unit'] {
  const named = words.map((word) => word.replace(/^(단위|unit)/, '')).filter((w) => w && !FORM_HINT.test(w));
  if (named.length === 0) return undefined;
  const units = new Set(named.flatMap((word) => unitNamed(word) ?? []));
  return (units.size === 1 && [...units][0]) || 'unknown';
}

const LONGEST_HEADING = 100;

/** Reads headings such as `재배 면적(㎡)`, `AREA_M2` and `위도 / Latitude`. */
export function matchHeading(heading: string): HeadingMatch | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  const [name = '', ...asides] = fold(heading)
    .split(/[([/,:|]/)
    .map(lettersOf);
  const match = patterns.find(({ pattern }) => pattern.test(name));
  if (!match) return undefined;
  const { field, rank } = match;
  if (field !== 'area') return asides.some((aside) => ABOUT_GROWER.test(aside)) ? undefined : { field, rank };
  const remarks = [name, ...asides].map((word) => AREA.exec(word)?.[1] ?? word);
  const unit = unitAmong(remarks) ?? (name === '평수' ? 'pyeong' : undefined);
  // "Area code" or 면적비율 is another column; "Area (acres)" is the area, in a unit that cannot be used.
  if (unit === 'unknown' && remarks[0])
    return /^(a|ac|acres?|km2|sqft|10a)$/.test(remarks[0]) ? { field, rank, unit } : undefined;
  return { field, rank, unit };
}

/** Reads the line that Korean tables carry above them, such as `(단위: 평)`. */
export function unitInTitle(text: string): HeadingMatch['unit'] {
  const listed = /(?:단위|units?):([^)\]]*)/.exec(fold(text))?.[1];
  return listed === undefined ? undefined : unitAmong(listed.split(/[,/]/).map(lettersOf));
}
