import { useEffect, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Header, Screen, Skeleton } from '@/components/common';
import { useAttempt } from '@/hooks/use-attempt';
import type * as Screens from './later-screens';

let screens: typeof Screens | undefined;

async function fetchScreens() {
  screens = await import('./later-screens');
}

/**
 * The screens beyond the projects list come in a second script, which the first screen does not wait for.
 * `React.lazy` would keep a failed download for good, and show its fallback even for a script that is here.
 */
export const laterScreen = (name: keyof typeof Screens) =>
  function LaterScreen(props: object) {
    const { t } = useTranslation();
    const { attempt, failure } = useAttempt();
    const Fetched = screens?.[name] as ComponentType | undefined;
    useEffect(() => {
      if (!Fetched) void attempt(fetchScreens);
    }, [Fetched, attempt]);

    if (Fetched) return <Fetched {...props} />;
    return (
      <Screen header={failure && <Header title={t('common.appName')} />}>
        {failure ? (
          <ErrorState failure={{ code: 'offline' }} onRetry={() => attempt(fetchScreens)} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  };

/** Fetches them once the first screen is up. A failure shows when one of them is opened. */
export function usePrefetchedScreens() {
  useEffect(() => void fetchScreens().catch(() => null), []);
}
