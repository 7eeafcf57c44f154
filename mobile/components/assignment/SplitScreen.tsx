import { sumAreaM2 } from '@pestwork/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RootScreenProps } from '@/components/common/routes';
import {
  Button,
  CheckRow,
  ConnectionNotice,
  FieldFrame,
  Header,
  PillChoice,
  Screen,
  SearchBox,
  SectionTitle,
  Text,
  textFilter,
} from '@/components/common';
import { WithParcels } from '@/components/project-home/WithParcels';
import { useProject } from '@/hooks/use-projects';
import { useFormat } from '@/i18n/use-format';
import type { ParcelView } from '@/store/project-figures';
import { isInScope, planSplit, splitScopes, type Share, type SplitScope } from './split-plan';
import { SplitPreview } from './SplitPreview';
import { useWorkloadText } from './use-workload-text';

export function SplitScreen({ route }: RootScreenProps<'Split'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  return (
    <WithParcels projectId={projectId} title={t('split.title')}>
      {(view) => <SplitChoices projectId={projectId} view={view} />}
    </WithParcels>
  );
}

function SplitChoices({ projectId, view }: { projectId: string; view: ParcelView }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { members } = useProject(projectId);
  const workloadOf = useWorkloadText(view);
  const [scope, setScope] = useState<SplitScope>(() =>
    view.parcels.some((parcel) => isInScope(parcel, 'unassigned')) ? 'unassigned' : 'all',
  );
  const [typed, setTyped] = useState('');
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [shares, setShares] = useState<Share[] | null>(null);

  const byScope = useMemo(() => {
    const matches = textFilter(typed);
    const all = view.parcels.filter(
      (parcel) => isInScope(parcel, 'all') && matches(parcel.code, parcel.address),
    );
    return { all, unassigned: all.filter((parcel) => isInScope(parcel, 'unassigned')) };
  }, [view, typed]);

  if (shares)
    return <SplitPreview projectId={projectId} view={view} shares={shares} onBack={() => setShares(null)} />;

  const parcels = byScope[scope];
  const userIds = members.map(({ userId }) => userId).filter((userId) => !leftOut.includes(userId));
  const obstacle =
    (parcels.length === 0 && t('split.nothing')) || (userIds.length === 0 && t('split.nobody'));

  async function preview() {
    // Lets the button show that it is busy before the phone starts to compute.
    await new Promise((resolve) => setTimeout(resolve, 30));
    setShares(planSplit(parcels, userIds));
  }

  const footer = (
    <>
      <ConnectionNotice />
      <Text variant="detail" tone="secondary" aria-live="polite" className="text-center">
        {obstacle ||
          t('split.each', {
            parcels: t('common.parcels', { count: parcels.length }),
            area: format.area(Math.round(sumAreaM2(parcels) / userIds.length)),
          })}
      </Text>
      <Button icon="map-outline" label={t('split.preview')} disabled={!!obstacle} onPress={preview} />
    </>
  );
  return (
    <Screen header={<Header title={t('split.title')} />} footer={footer}>
      <FieldFrame label={t('split.scope')} hint={t('split.scopeHint')}>
        <PillChoice
          label={t('split.scope')}
          options={splitScopes.map((value) => ({
            value,
            label: t(`split.${value}`),
            count: byScope[value].length,
          }))}
          value={scope}
          onChange={setScope}
        />
      </FieldFrame>
      <SearchBox label={t('split.filter')} value={typed} onChangeText={setTyped} />
      <View>
        <SectionTitle title={t('split.among')} count={userIds.length} />
        {members.map(({ userId, displayName }) => (
          <CheckRow
            key={userId}
            label={displayName}
            detail={workloadOf(userId)}
            checked={userIds.includes(userId)}
            onChange={(checked) =>
              setLeftOut(checked ? leftOut.filter((id) => id !== userId) : [...leftOut, userId])
            }
          />
        ))}
      </View>
    </Screen>
  );
}
