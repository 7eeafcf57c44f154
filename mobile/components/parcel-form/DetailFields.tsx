import type { Parcel, ParcelText } from '@pestwork/core';
import { Fragment, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type TextFieldProps } from '@/components/common';
import { AreaField } from './AreaField';
import type { ParcelFields, ParcelValues } from './parcel-values';
import { PositionFields } from './PositionFields';

export function DetailFields({ parcel, neighbours }: { parcel?: Parcel; neighbours: readonly Parcel[] }) {
  const { t } = useTranslation();
  const { control } = useFormContext<ParcelValues>();
  const text = (name: ParcelText | 'code', props?: Partial<TextFieldProps>) => (
    <FormTextField control={control} name={name} label={t(`parcelForm.${name}`)} optional {...props} />
  );

  // In the order shown. A detail that core declares and this leaves out does not compile.
  const inputs: Record<Exclude<keyof ParcelFields, 'lng'>, ReactNode> = {
    grower: text('grower', { autoComplete: 'off' }),
    growerPhone: text('growerPhone', { inputMode: 'tel', autoComplete: 'off' }),
    address: text('address', { placeholder: t('parcelForm.addressExample') }),
    areaM2: <AreaField parcel={parcel} />,
    lat: <PositionFields parcel={parcel} neighbours={neighbours} />,
    caution: text('caution', { multiline: true, hint: t('parcelForm.cautionHint') }),
    code: text('code', {
      optional: !parcel,
      hint: parcel ? undefined : t('parcelForm.codeHint'),
      autoCapitalize: 'characters',
      autoCorrect: false,
    }),
  };
  return Object.entries(inputs).map(([name, input]) => <Fragment key={name}>{input}</Fragment>);
}
