import { parcelTexts, parcelTitle, type ImportPreview } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, SectionTitle, Text } from '@/components/common';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { Counts, RowFindings, Warnings } from './Findings';
import { StepFrame } from './StepFrame';
import type { StepProps } from './use-import';

function ValidRows({ parcels }: Pick<ImportPreview, 'parcels'>) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="pt-4">
      <SectionTitle title={t('import.asSaved')} />
      {parcels.map((parcel) => {
        const title = parcelTitle(parcel);
        const details = [...new Set([title, parcel.code, ...parcelTexts.map((name) => parcel[name])])].slice(
          1,
        );
        return (
          <View key={parcel.row} className="border-b border-track py-2">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text bold className="shrink">
                {title}
              </Text>
              {parcel.areaM2 !== undefined && (
                <Text variant="detail">{format.parcelArea(parcel.areaM2)}</Text>
              )}
            </View>
            {details.some(Boolean) && (
              <Text variant="detail" tone="secondary">
                {dotted(...details)}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

export function CheckStep({ flow, result }: StepProps) {
  const { t } = useTranslation();
  const hasValidRows = result.created + result.updated > 0;
  const next = { label: t('import.save'), disabled: !hasValidRows, onPress: flow.save };
  return (
    <StepFrame flow={flow} back="columns" next={next} layout="fill">
      <RowFindings
        errors={result.errors}
        changes={result.changes}
        changed={result.changed}
        above={
          <>
            <Counts result={result} />
            <Warnings result={result} />
            {!hasValidRows && <Notice kind="warning" message={t('import.nothingValid')} />}
          </>
        }
        below={hasValidRows ? <ValidRows parcels={result.preview.parcels} /> : undefined}
      />
    </StepFrame>
  );
}
