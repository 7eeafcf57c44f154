import { searchParcels, sumAreaM2, type Member } from '@pestwork/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  CheckRow,
  ConnectionNotice,
  Header,
  Notice,
  Screen,
  SearchBox,
  SectionTitle,
  Text,
} from '@/components/common';
import type { RootScreenProps } from '@/components/common/routes';
import { WithParcels } from '@/components/project-home/WithParcels';
import { useShares, type ParcelView } from '@/hooks/use-figures';
import { useLiveProject } from '@/hooks/use-projects';
import { useFormat } from '@/i18n/use-format';
import { canBeSplit, planSplit } from './split-plan';
import { SplitPreview } from './SplitPreview';
import { countToSplit, giverOf, SplitScope, unassigned, useScopedGroup, type Scope } from './SplitScope';
import type { Share } from './use-assign';
import { useMemberOptions } from './use-member-options';

export function SplitScreen({ route }: RootScreenProps<'Split'>) {
  const { t } = useTranslation();
  const { projectId, by, group } = route.params;
  const opened = by && group !== undefined ? { by, key: group } : null;
  return (
    <WithParcels projectId={projectId} title={t('split.title')}>
      {(view) => <SplitChoices projectId={projectId} view={view} opened={opened} />}
    </WithParcels>
  );
}

const namesOnlyIn = (some: Member[], others: Member[]) =>
  some
    .filter(({ userId }) => !others.some((other) => other.userId === userId))
    .map(({ displayName }) => displayName)
    .join(', ');

function SplitChoices({ projectId, view, opened }: { projectId: string; view: ParcelView; opened: Scope }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { members } = useLiveProject(projectId);
  const memberOptions = useMemberOptions(projectId, view);
  const hasUnassigned = countToSplit(useShares(view).get(null)) > 0;
  const [scope, setScope] = useState(opened ?? (hasUnassigned ? unassigned : null));
  const [typed, setTyped] = useState('');
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const [plan, setPlan] = useState<{ shares: Share[]; team: Member[] } | null>(null);

  const group = useScopedGroup(view, scope);
  const parcels = useMemo(() => {
    const inScope = new Set(scope ? group?.parcels : view.parcels);
    return searchParcels(view.parcels, typed).found.filter(
      (parcel) => inScope.has(parcel) && canBeSplit(parcel),
    );
  }, [view, scope, group, typed]);

  // A plan holds only for the team that it was made for.
  const left = plan && namesOnlyIn(plan.team, members);
  const joined = plan && namesOnlyIn(members, plan.team);
  if (plan && !left && !joined) {
    return (
      <SplitPreview projectId={projectId} view={view} shares={plan.shares} onBack={() => setPlan(null)} />
    );
  }

  const userIds = members
    .map(({ userId }) => userId)
    .filter((userId) => ticks[userId] ?? userId !== giverOf(scope));
  const obstacle =
    (parcels.length === 0 && t('split.nothing')) || (userIds.length === 0 && t('split.nobody'));

  async function preview() {
    // Lets the button show that it is busy before the phone starts to compute.
    await new Promise((resolve) => setTimeout(resolve, 30));
    setPlan({ shares: planSplit(parcels, userIds), team: members });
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
      {!!left && <Notice kind="warning" message={t('split.left', { names: left })} />}
      {!!joined && <Notice message={t('split.joined', { names: joined })} />}
      <SplitScope projectId={projectId} view={view} opened={opened} value={scope} onChange={setScope} />
      <SearchBox label={t('split.filter')} value={typed} onChangeText={setTyped} />
      <View>
        <SectionTitle title={t('split.among')} count={userIds.length} />
        {memberOptions.map(({ value: userId, ...wording }) => (
          <CheckRow
            key={userId}
            {...wording}
            checked={userIds.includes(userId)}
            onChange={(checked) => setTicks({ ...ticks, [userId]: checked })}
          />
        ))}
      </View>
    </Screen>
  );
}
