import { importFields, unitNamed, type AreaUnit, type ImportField } from '@pestwork/core';

const FIELD = '(?:필지|농지|토지|경작지|방제|방제지|parcel|field|plot|land|site)';
const OF_FIELD = `${FIELD}?(?:소재지?|주소)?`;
const CENTRE = '(?:좌표|위치|중심|중심점|중심좌표|gps|cent(?:er|re|roid)|parcel|field|필지)?';
const WORKER = '(?:담당자?|작업자|조종사|조종자|기사|방제자|assignee|assignedto|pilot|worker)';
const GROWER =
  '(?:(?:신청|경작|재배|대상)?농가주?|농업인|농민|농장주|실?경작[자인]|재배자|신청[자인]|(?:농업)?경영[주체]|조합원|의뢰[자인]|고객|grower|farmer|applicant|customer)';
const NAME = '(?:명|성명|이름|s?name)?';
const PHONE =
  '(?:연락처|(?:휴대|이동)?전화|휴대폰|핸드폰|폰|hp|tel|(?:tele|cell|mobile)?phone|mobile|contact)(?:번호|no|number)?';
const EMAIL = '(?:이메일|전자우편|메일|email|mail)(?:주소|address)?';
const [LAT, LNG] = ['(?:위도|latitude|lat)', '(?:경도|longitude|long|lng|lon)'];
const AREA =
  /^(?:[가-힣]*면적|(?:parcel|field|plot|land|total|spray|crop)?(?:area|size)|넓이|[가-힣]*평수)(?:in)?(.*)$/;

/**
 * Headings for each field, the surest first. A row counter (연번, No.) and a grower's home address
 * (경영체주소) are left out on purpose: they look right and are wrong.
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
    '(?:기본)?주소1?|소재지1|address1?|addr',
    '위치|location',
  ],
  province: [`${OF_FIELD}(?:(?:광역)?시도명?|도명|province)`],
  county: [`${OF_FIELD}(?:(?:시군구?|군구|시|군)[명별]?|county|city)`],
  town: [`${OF_FIELD}(?:(?:읍면동?|읍|면)[명별]?|town(?:ship)?|eupmyeon)`],
  village: [`${OF_FIELD}(?:(?:법정|읍면)?(?:리동?|동리?)[명별]?|village|ri)`, '(?:행정리|마을|부락)명?'],
  mountain: ['산(?:여부|구분|번지)?|(?:대장|특지|지번|필지)구분|일반산|산일반'],
  lot: [
    `${OF_FIELD}(?:지번|번지|lot(?:no|number)?)|(?:상세|나머지)(?:주소|지번)|(?:주소|소재지|address)2`,
    `${OF_FIELD}(?:지번)?(?:본|본번|본번지|주번)|main(?:lot)?(?:no|number)|mainlot`,
  ],
  subLot: [`${OF_FIELD}(?:지번)?(?:부|부번|부번지|부지번|호)|sub(?:lot)?(?:no|number)|sublot`],
  grower: [`${GROWER}${NAME}`, '성명|성함|이름', `(?:소유[자주]|지주|(?:land)?owner)${NAME}|name`],
  growerPhone: [`${GROWER}s?${PHONE}`, '(?:휴대전화|휴대폰|핸드폰|mobile)(?:번호|phone)?', `${PHONE}1?`],
  caution: [
    '(?:방제시?)?(?:주의|유의)(?:사항|점)?|(?:caution|warning|hazard)s?',
    '(?:특이|특기)사항',
    '(?:요청|참고|전달)사항',
    '비고란?|remarks?',
    '메모|참고|memo|notes?|comments?',
  ],
  area: [AREA.source],
  unit: ['(?:면적)?단위|(?:area)?units?'],
  lat: [
    `${CENTRE}${LAT}y?(?:좌표|deg|degrees|dd|dms|wgs84)?`,
    'y(?:좌표)?|좌표y',
    `${CENTRE}(?:좌표값?|위경도|경위도|gps|coord(?:inate)?s?|position|point|${LAT}${LNG}|${LNG}${LAT})(?:좌표)?`,
  ],
  lng: [`${CENTRE}${LNG}x?(?:좌표|deg|degrees|dd|dms|wgs84)?`, 'x(?:좌표)?|좌표x'],
  polygon: [
    `${FIELD}?(?:wkt)?(?:wkt|geometry|geom|thegeom|polygon|boundary|outline|shape|폴리곤|경계|도형|공간정보)(?:wkt|좌표)?`,
  ],
  assignee: [`${WORKER}(?:${EMAIL})?|${EMAIL}${WORKER}`, EMAIL],
};

const patterns = importFields
  // 면적단위 begins as an area does.
  .toSorted((a, b) => Number(a === 'area') - Number(b === 'area'))
  .flatMap((field) =>
    HEADINGS[field].map((source, rank) => ({ field, rank, pattern: new RegExp(`^(?:${source})$`) })),
  );

/** In brackets after a heading, these say whom the column is about. */
const ABOUT_GROWER = /경영체|경영주|농가|농업인|신청[자인]|소유|거주|자택|grower|farmer|owner|home/;
const ABOUT_WORKER = new RegExp(WORKER);
const FORM_HINT = /^(필수|선택|required|optional)$/;

/** Folds case, width and spacing, so that `㎡`, `m²` and `M 2` are one spelling. */
export const fold = (text: string) => text.normalize('NFKC').toLowerCase().replace(/\s/g, '');

export const lettersOf = (text: string) => text.replace(/[^\p{L}\p{N}]/gu, '');

/** 'unknown' is one that cannot be used, or several at once. */
export type StatedUnit = AreaUnit | 'unknown';

export const OTHER_UNIT =
  /^(?:\d*a|ac|acres?|km2|sqft|아르|마지기|정보|단보|[백천만](?:평|m2|ha)|10+(?:평|m2))$/;

export interface HeadingMatch {
  field: ImportField;
  /** 0 is the surest. */
  rank: number;
  /** For an area whose heading names one. */
  unit?: StatedUnit;
}

function unitAmong(words: string[]): StatedUnit | undefined {
  const named = words.map((word) => word.replace(/^(단위|unit)/, '')).filter((w) => w && !FORM_HINT.test(w));
  if (named.length === 0) return undefined;
  const units = new Set(named.flatMap((word) => unitNamed(word) ?? []));
  return (units.size === 1 && [...units][0]) || 'unknown';
}

function matchArea(name: string, asides: string[]): HeadingMatch | undefined {
  const remarks = [name, ...asides].map((word) => AREA.exec(word)?.[1] ?? word);
  const unit = unitAmong(remarks) ?? (name.endsWith('평수') ? 'pyeong' : undefined);
  // "Area code" or 면적비율 is another column; "Area (acres)" is the area, in a unit that cannot be used.
  if (unit === 'unknown' && remarks[0] && !OTHER_UNIT.test(remarks[0])) return undefined;
  return { field: 'area', rank: 0, unit };
}

/** `필지번호 Parcel code` is read by its Korean name. */
function matchBilingual(heading: string) {
  const [, korean, english] = /^([가-힣]+)([a-z]{3}.*)$/.exec(fold(heading)) ?? [];
  return korean && english ? matchHeading(`${korean}/${english}`) : undefined;
}

const LONGEST_HEADING = 100;

/** Reads headings such as `재배 면적(㎡)`, `AREA_M2`, `읍/면` and `위도 / Latitude`. */
export function matchHeading(heading: string): HeadingMatch | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  const words = fold(heading)
    .split(/[([/,:|]/)
    .map(lettersOf);
  const [name = '', ...asides] = words;
  const whole = patterns.find(
    ({ field, pattern }) => field !== 'area' && field !== 'unit' && pattern.test(words.join('')),
  );
  const match = whole ?? patterns.find(({ pattern }) => pattern.test(name));
  if (!match) return matchBilingual(heading);
  const { field, rank } = match;
  if (field === 'area') return matchArea(name, asides) ?? matchBilingual(heading);
  const someoneElse = field === 'grower' || field === 'growerPhone' ? ABOUT_WORKER : ABOUT_GROWER;
  return field !== 'caution' && asides.some((aside) => someoneElse.test(aside)) ? undefined : { field, rank };
}
