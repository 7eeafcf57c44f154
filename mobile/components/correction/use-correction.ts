import type { Parcel } from '@pestwork/core';
import { useState } from 'react';
import type { ParcelView } from '@/hooks/use-figures';
import { useProjectRefresh } from '@/hooks/use-parcels';
import { useServerCall } from '@/hooks/use-server';
import type { Failure } from '@/services/failure';
import { newId } from '@/services/new-id';
import { correctionOf } from './correction-values';

const outdating: Failure['code'][] = ['stale_version', 'not_found', 'request_id_reused'];

/**
 * Corrects the parcels as the owner first saw them, which also makes a resend the same request. If one has
 * moved since, the server refuses, and the next try goes by what the screen then shows.
 */
export function useCorrection(projectId: string, view: ParcelView, parcels: readonly Parcel[]) {
  const { send, failure } = useServerCall('correctRecord');
  const refresh = useProjectRefresh();
  const [seen, setSeen] = useState<{ parcels: readonly Parcel[]; requestId: string } | null>(null);
  // The owner's own tap moves a version only once it has been sent.
  if (!seen && !parcels.some(({ id }) => view.unsent.has(id))) setSeen({ parcels, requestId: newId() });

  async function correct(values: Parameters<typeof correctionOf>[1]) {
    if (!seen) return false;
    const result = await send({
      projectId,
      body: { ...correctionOf(seen.parcels, values), requestId: seen.requestId },
    });
    if (!result.ok && outdating.includes(result.failure.code)) {
      await refresh.everything(projectId);
      setSeen(null);
    }
    return result.ok;
  }

  return { correct, failure, waitsForUnsent: !seen };
}
