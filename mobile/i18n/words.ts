import baseEn from './en.json';
import baseKo from './ko.json';
import engineEn from './parts/engine.en.json';
import engineKo from './parts/engine.ko.json';
import organiseEn from './parts/organise.en.json';
import organiseKo from './parts/organise.ko.json';
import safetyEn from './parts/safety.en.json';
import safetyKo from './parts/safety.ko.json';
import syncEn from './parts/sync.en.json';
import syncKo from './parts/sync.ko.json';
import filesEn from './parts/files.en.json';
import filesKo from './parts/files.ko.json';
import fieldEn from './parts/field.en.json';
import fieldKo from './parts/field.ko.json';
import officeEn from './parts/office.en.json';
import officeKo from './parts/office.ko.json';
import shellEn from './parts/shell.en.json';
import shellKo from './parts/shell.ko.json';

interface Tree {
  [key: string]: string | Tree;
}

function merge(base: Tree, part: Tree): Tree {
  const merged = { ...base };
  for (const [key, value] of Object.entries(part)) {
    const known = base[key];
    merged[key] = typeof value === 'object' && typeof known === 'object' ? merge(known, value) : value;
  }
  return merged;
}

type Words = typeof baseEn &
  typeof engineEn &
  typeof organiseEn &
  typeof safetyEn &
  typeof syncEn &
  typeof filesEn &
  typeof fieldEn &
  typeof officeEn &
  typeof shellEn;

export const en = [engineEn, organiseEn, safetyEn, syncEn, filesEn, fieldEn, officeEn, shellEn].reduce(
  merge,
  baseEn as Tree,
) as unknown as Words;
export const ko = [engineKo, organiseKo, safetyKo, syncKo, filesKo, fieldKo, officeKo, shellKo].reduce(
  merge,
  baseKo as Tree,
) as unknown as Words;
