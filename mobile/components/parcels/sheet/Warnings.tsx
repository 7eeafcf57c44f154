import type { Parcel } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '@/components/common';
import { useFormat } from '@/i18n/use-format';
import { CautionBox } from '../CautionBox';
import { useAuthorName } from './use-author-name';

function Reported({ parcel, at }: { parcel: Parcel; at: string }) {
  const { t } = useTranslation();
  const time = useFormat().moment(at);
  const name = useAuthorName(parcel.projectId)(parcel.reportedBy);
  return (
    <Notice kind="warning" icon="help-circle-outline" message={t('parcelSheet.reported', { name, time })} />
  );
}

/** What a pilot must know before spraying: the owner's caution, and that someone may have sprayed already. */
export function Warnings({ parcel }: { parcel: Parcel }) {
  return (
    <>
      {!!parcel.reportedAt && <Reported parcel={parcel} at={parcel.reportedAt} />}
      {!!parcel.caution && (
        <CautionBox>
          <Text bold>{parcel.caution}</Text>
        </CautionBox>
      )}
    </>
  );
}
