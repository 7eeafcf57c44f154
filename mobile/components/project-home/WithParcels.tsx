import type { ReactNode } from 'react';
import { ErrorState, Header, Screen, Skeleton } from '@/components/common';
import { useParcels } from '@/hooks/use-parcels';
import type { ParcelView } from '@/store/project-figures';

export function ParcelsPending({ projectId }: { projectId: string }) {
  const { failure, refresh } = useParcels(projectId);
  return failure ? <ErrorState failure={failure} onRetry={refresh} /> : <Skeleton />;
}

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
      <ParcelsPending projectId={projectId} />
    </Screen>
  );
}
