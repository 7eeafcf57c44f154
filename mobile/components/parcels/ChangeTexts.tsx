import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common';

/** The reason and note that a change or a parcel carries, if any. */
export function ChangeTexts({ reason, note }: { reason?: string | null; note?: string | null }) {
  const { t } = useTranslation();
  return (
    <>
      {!!reason && (
        <Text variant="detail" selectable>
          {t('parcelSheet.reasonLine', { text: reason })}
        </Text>
      )}
      {!!note && (
        <Text variant="detail" selectable>
          {t('parcelSheet.noteLine', { text: note })}
        </Text>
      )}
    </>
  );
}
