import type { Actor, Status, WorkTarget } from '@pestwork/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, statusIcons, Text } from '@/components/common';
import { OPENING_MS, Settling } from '../Settling';
import { sheetObstacle } from './use-parcel-actions';

interface Props {
  parcel: WorkTarget;
  actor: Actor;
  onChoose: (status: Status) => unknown;
  /** Takes the place of Exclude once the parcel is started. */
  wayBack: ReactNode;
  /** One row of buttons to show in place of them all. It lies below where Complete was. */
  instead: ReactNode;
  /** How long the lower row takes no touches at first. */
  lowerRowMs: number;
}

/** Start, Complete and Interrupt keep their places whatever the status, so that a thumb learns them. */
export function StatusActions({ parcel, actor, onChoose, wayBack, instead, lowerRowMs }: Props) {
  const { t } = useTranslation();
  const { status } = parcel;
  const action = (to: Status) => ({
    label: t(`parcelSheet.action.${to}`),
    icon: statusIcons[to],
    disabled: sheetObstacle(parcel, to, actor) !== null,
    onPress: () => onChoose(to),
  });
  const isAnothers = sheetObstacle(parcel, 'completed', actor) === 'not_assignee';
  const why = isAnothers ? 'not_assignee' : (status === 'in_progress' || status === 'interrupted') && status;

  const lowerRow = (
    <>
      {!isAnothers && <Button {...action('interrupted')} variant="outline" className="flex-1" />}
      {!why && <Button {...action('excluded')} variant="outline" className="flex-1" />}
      {wayBack}
    </>
  );

  return (
    <>
      {!instead && why && (
        <Text variant="label" tone="secondary" className="text-center">
          {t(`parcelSheet.why.${why}`)}
        </Text>
      )}
      {!instead && !isAnothers && (
        <Settling firstMs={OPENING_MS} className="flex-row gap-2">
          <Button {...action('in_progress')} variant="outline" className="flex-[2]" />
          <Button {...action('completed')} className="flex-[3]" />
        </Settling>
      )}
      <Settling watch={`${status} ${!instead}`} firstMs={lowerRowMs} className="flex-row gap-2">
        {instead || lowerRow}
      </Settling>
    </>
  );
}
