import { addressParts, areaUnits, importFields, unmappedFields, type ImportField } from '@pestwork/core';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FieldFrame, Notice, PillChoice, SelectField, Text } from '@/components/common';
import { StepFrame } from './StepFrame';
import type { StepProps } from './use-import';

/** Few lists have these, so they are offered only when found or asked for. */
const rareFields: readonly ImportField[] = [...addressParts, 'unit'];

/** A list can be keyed by its addresses, and can have both numbers of a position in one cell. */
const mayShareColumn: readonly (readonly ImportField[])[] = [
  ['code', 'address'],
  ['lat', 'lng'],
];

/** The area leads, so that its unit is in view. An address's parts follow the address. */
const shownOrder = [
  ...new Set<ImportField>([
    'area',
    'unit',
    'code',
    'address',
    ...addressParts,
    'lat',
    'lng',
    'polygon',
    ...importFields,
  ]),
];

export function ColumnsStep({ flow, result, mapping, isFirstList }: StepProps & { isFirstList: boolean }) {
  const { t } = useTranslation();
  const { preview, mappingProblems } = result;
  const [showsErrors, setShowsErrors] = useState(false);
  const { columns, areaUnit } = mapping;
  const [hidden, setHidden] = useState(() =>
    rareFields.filter(
      (field) => !columns[field] && !mappingProblems.some((problem) => problem.field === field),
    ),
  );

  const options = [
    { value: undefined, label: t('import.unmapped') },
    ...preview.columns.map(({ letter, heading }) => ({
      value: letter,
      label: heading ? `${letter} · ${heading}` : letter,
    })),
  ];

  function choose(field: ImportField, letter: string | undefined) {
    const column = preview.columns.find((candidate) => candidate.letter === letter);
    const unit = field === 'area' ? (column?.areaUnit ?? null) : areaUnit;
    flow.choose({ ...mapping, columns: { ...columns, [field]: letter }, areaUnit: unit });
  }

  function errorOf(field: ImportField) {
    if (unmappedFields(columns, isFirstList).includes(field)) return t('import.columnNeeded');
    const sharers = mayShareColumn.find((pair) => pair.includes(field)) ?? [field];
    const twin = importFields.find(
      (other) => !sharers.includes(other) && columns[field] && columns[other] === columns[field],
    );
    return twin && t('import.columnTaken', { field: t(`import.fields.${twin}`) });
  }

  function hintOf(field: ImportField) {
    if (field === 'code' && !columns.code) return t('import.addressIsCode');
    const hasParts = addressParts.some((part) => columns[part]);
    if (field === 'address' && hasParts) return t('import.addressIsJoined');
    const index = preview.columns.findIndex(({ letter }) => letter === columns[field]);
    const example = preview.rows.map(({ cells }) => cells[index]).find(Boolean);
    return example && t('import.example', { example });
  }

  const needsUnit = !!columns.area && !areaUnit;
  const faulty = importFields.filter((field) => errorOf(field) ?? (field === 'area' && needsUnit));
  const doubts = mappingProblems.filter(({ code, field }) => code === 'ambiguous' && !columns[field]);
  const next = () => (faulty.length > 0 ? setShowsErrors(true) : flow.check());
  const blocked =
    showsErrors &&
    faulty.length > 0 &&
    t('import.settle', { fields: faulty.map((field) => t(`import.fields.${field}`)).join(', ') });

  return (
    <StepFrame flow={flow} back="preview" next={{ label: t('common.next'), onPress: next }} blocked={blocked}>
      <Text tone="secondary">{t(isFirstList ? 'import.columnsIntro' : 'import.columnsIntroAgain')}</Text>
      {doubts.map(({ field, columns: letters }) => (
        <Notice
          key={field}
          kind="warning"
          message={t('import.ambiguous', { field: t(`import.fields.${field}`), columns: letters.join(', ') })}
        />
      ))}
      {shownOrder
        .filter((field) => !hidden.includes(field))
        .map((field) => (
          <Fragment key={field}>
            <SelectField
              label={t(`import.fields.${field}`)}
              options={options}
              value={columns[field]}
              onChange={(letter) => choose(field, letter)}
              hint={hintOf(field)}
              error={showsErrors ? errorOf(field) : undefined}
            />
            {field === 'area' && !!columns.area && (
              <FieldFrame label={t('import.unit')} error={needsUnit ? t('import.unitNeeded') : undefined}>
                <PillChoice
                  label={t('import.unit')}
                  options={areaUnits.map((unit) => ({ value: unit, label: t(`import.units.${unit}`) }))}
                  value={areaUnit}
                  onChange={(unit) => flow.choose({ ...mapping, areaUnit: unit })}
                />
              </FieldFrame>
            )}
          </Fragment>
        ))}
      {hidden.length > 0 && (
        <Button variant="link" label={t('import.moreColumns')} onPress={() => setHidden([])} />
      )}
    </StepFrame>
  );
}
