import type { ReactNode } from 'react';
import { Header, Screen } from '@/components/common';
import { ParcelsLoading } from '@/components/parcels/ParcelStates';
import { useParcels } from '@/hooks/use-parcels';
import type { ParcelView } from '@/store/project-figures';

interface Props {
  projectId: string;
  title: string;
  children: (view: ParcelView) => ReactNode;
}

/** Holds back a screen that starts from the project's parcels until they are on the phone. */
export function WithParcels({ projectId, title, children }: Props) {
  const { view } = useParcels(projectId);
  if (view) return children(view);
  return (
    <Screen header={<Header title={title} />}>
      <ParcelsLoading projectId={projectId} />
    </Screen>
  );
}
