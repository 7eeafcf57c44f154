import { parcelTitle, phoneNumbers, placeOf, type Parcel } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { IconButton, Text, useToast } from '@/components/common';
import { useProject } from '@/hooks/use-projects';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';

/** What the address says beyond the title. */
function restOfAddress(parcel: Parcel) {
  const { district } = placeOf(parcel);
  const title = parcelTitle(parcel);
  return parcel.address === `${district} ${title}` ? district : parcel.address !== title && parcel.address;
}

function Grower({ parcel: { grower, growerPhone } }: { parcel: Parcel }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [number] = phoneNumbers(growerPhone);
  const call = () =>
    Linking.openURL(`tel:${number}`).catch(() =>
      toast({ kind: 'problem', message: t('parcelSheet.cannotCall') }),
    );
  return (
    <View className="flex-row items-center gap-2">
      <Text selectable className="flex-1 py-1">
        {dotted(grower, growerPhone)}
      </Text>
      {!!number && (
        <IconButton
          icon="phone"
          label={t('parcelSheet.call', { name: grower ?? growerPhone })}
          onPress={call}
        />
      )}
    </View>
  );
}

export function ParcelFacts({ parcel }: { parcel: Parcel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { actor, nameOf } = useProject(parcel.projectId);
  // A list without codes uses the address as the code, and with no address the code is the title.
  const hasOwnCode = parcel.address !== null && parcel.code !== parcel.address;
  const identity = dotted(restOfAddress(parcel), hasOwnCode && parcel.code);

  function assignee() {
    if (parcel.assigneeId === null) return t('parcelFilter.unassigned');
    if (parcel.assigneeId === actor.userId) return t('parcelSheet.assignedToMe');
    return t('parcelSheet.assignedTo', { name: nameOf(parcel.assigneeId) ?? t('parcelSheet.someone') });
  }

  return (
    <View>
      {!!identity && (
        <Text variant="label" tone="secondary" selectable>
          {identity}
        </Text>
      )}
      <Text variant="label" tone="secondary">
        {dotted(format.parcelArea(parcel.areaM2), assignee())}
      </Text>
      {!!(parcel.grower ?? parcel.growerPhone) && <Grower parcel={parcel} />}
    </View>
  );
}
