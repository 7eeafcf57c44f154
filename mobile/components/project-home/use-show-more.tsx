import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common';

/** The first `step` items, and a button that shows as many again while there are more. */
export function useShowMore<T>(items: readonly T[], step: number) {
  const { t } = useTranslation();
  const [count, setCount] = useState(step);
  return {
    shown: items.slice(0, count),
    moreButton: items.length > count && (
      <Button
        variant="link"
        size="small"
        label={t('projectHome.showMore')}
        onPress={() => setCount(count + step)}
      />
    ),
  };
}
