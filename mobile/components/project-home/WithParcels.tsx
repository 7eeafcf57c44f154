import type { ReactNode } from 'react';
import { Header, Screen } from '@/components/common';
import { ParcelsLoading } from '@/components/parcels/ParcelStates';
import type { ParcelView } from '@/hooks/use-figures';
import { useParcels, useProjectPolling } from '@/hooks/use-parcels';

interface Props {
  projectId: string;
  title: string;
  children: (view: ParcelView) => ReactNode;
}

/** Holds back a screen that starts from the project's parcels until they are on the phone, and keeps them current. */
export function WithParcels({ projectId, title, children }: Props) {
  const { view } = useParcels(projectId);
  useProjectPolling(projectId);
  if (view) return children(view);
  return (
    <Screen header={<Header title={title} />}>
      <ParcelsLoading projectId={projectId} />
    </Screen>
  );
}
