import { POLL_INTERVAL_MS, type HistoryEntry, type Verdict } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ConnectionNotice,
  EmptyState,
  ErrorState,
  Header,
  Notice,
  PillChoice,
  Screen,
  Skeleton,
  useToast,
} from '@/components/common';
import type { RootScreenProps } from '@/components/common/routes';
import { useShowMore } from '@/components/project-home/use-show-more';
import { WithParcels } from '@/components/project-home/WithParcels';
import type { ParcelView } from '@/hooks/use-figures';
import { useServerCall, useServerQuery } from '@/hooks/use-server';
import { AcceptAllDialog } from './AcceptAllDialog';
import { DecisionCard } from './DecisionCard';

const CARDS_AT_A_TIME = 20;

const lists = ['waiting', 'dismissed'] as const;
const verdictsOn = { waiting: ['dismiss', 'accept'], dismissed: ['reopen'] } as const;

/** Refused completions and requests for a reset. */
export function ToDecideScreen({ route }: RootScreenProps<'ToDecide'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  return (
    <WithParcels projectId={projectId} title={t('toDecide.title')}>
      {(view) => <Decisions projectId={projectId} view={view} />}
    </WithParcels>
  );
}

function Decisions({ projectId, view }: { projectId: string; view: ParcelView }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { data, ...query } = useServerQuery(
    'listDecisions',
    { projectId },
    { pollingInterval: POLL_INTERVAL_MS },
  );
  const { send, failure } = useServerCall('decide');
  const [list, setList] = useState<(typeof lists)[number]>('waiting');
  // Fixed when the question is asked: what arrives after that is not accepted unseen.
  const [asked, setAsked] = useState<readonly HistoryEntry[] | null>(null);
  const [missing, setMissing] = useState<string[]>([]);
  const entries = data?.[list] ?? [];
  const { shown, moreButton } = useShowMore(entries, CARDS_AT_A_TIME);

  async function decide(decision: Verdict, chosen: readonly HistoryEntry[]) {
    const result = await send({ projectId, body: { decision, entryIds: chosen.map(({ id }) => id) } });
    setAsked(null);
    if (!result.ok) return;
    const { decided, missingCodes } = result.value;
    setMissing(missingCodes);
    if (decided > 0) toast({ message: t(`toDecide.done.${decision}`, { count: decided }) });
  }

  const header = <Header title={t('toDecide.title')} />;
  if (!data) {
    return (
      <Screen header={header}>
        {query.failure ? <ErrorState failure={query.failure} onRetry={query.refresh} /> : <Skeleton />}
      </Screen>
    );
  }

  const layout = shown.map(({ id }) => id).join();
  const footer = (
    <>
      {missing.length > 0 && (
        <Notice kind="warning" message={t('toDecide.missing', { count: missing.length, code: missing[0] })} />
      )}
      <ConnectionNotice failure={failure ?? query.failure} />
      {list === 'waiting' && entries.length > 1 && (
        <Button
          icon="check-all"
          label={t('toDecide.acceptAll', { count: entries.length })}
          onPress={() => setAsked(entries)}
        />
      )}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <PillChoice
        label={t('toDecide.title')}
        options={lists.map((value) => ({ value, label: t(`toDecide.${value}`), count: data[value].length }))}
        value={list}
        onChange={setList}
      />
      <View className="gap-2.5">
        {shown.map((entry) => (
          <DecisionCard
            key={entry.id}
            entry={entry}
            parcel={view.find(entry.parcelId ?? '')}
            verdicts={verdictsOn[list]}
            layout={layout}
            onDecide={(verdict) => decide(verdict, [entry])}
          />
        ))}
        {moreButton}
        {entries.length === 0 && <EmptyState icon="check-all" message={t(`toDecide.empty.${list}`)} />}
      </View>
      {asked && (
        <AcceptAllDialog
          entries={asked}
          view={view}
          onConfirm={() => decide('accept', asked)}
          onCancel={() => setAsked(null)}
        />
      )}
    </Screen>
  );
}
