import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/common';
import { useTapOutcome } from '@/hooks/use-sync';

/** Gives a function that takes a tap's id. How many parcels changed is said only once the server has answered for all. */
export function useOutcomeToast() {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const [tapId, setTapId] = useState<string>();
  const { unsent, applied, refused } = useTapOutcome(tapId);

  const tell = useEffectEvent(() => {
    setTapId(undefined);
    const changed = t('bulkChange.saved', { count: applied });
    if (refused > 0) {
      toast({
        kind: 'problem',
        message: t('bulkChange.partlyRefused', { changed, count: refused }),
        action: { label: t('bulkChange.review'), onPress: () => navigation.navigate('SyncStatus') },
      });
    } else if (applied > 0) toast({ message: changed });
  });
  useEffect(() => {
    if (tapId && unsent === 0) tell();
  }, [tapId, unsent]);

  return setTapId;
}
