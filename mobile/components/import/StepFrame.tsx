import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ConnectionNotice, Header, Notice, Screen, Text } from '@/components/common';
import { importSteps, type ImportFlow, type ImportStep } from './use-import';

function StepStrip({ current }: { current: ImportStep }) {
  const { t } = useTranslation();
  const place = importSteps.indexOf(current);
  const label = t('import.stepOf', { step: place + 1, name: t(`import.steps.${current}`) });
  return (
    <View accessible role="img" aria-label={label} className="flex-row items-end gap-2 px-4 pb-3">
      {importSteps.map((step, index) => (
        <View key={step} className="shrink grow gap-1">
          <Text
            variant="label"
            bold={index === place}
            tone={index > place ? 'hint' : 'brand'}
            className="text-center"
          >
            {t(`import.steps.${step}`)}
          </Text>
          <View className={`h-1.5 rounded-full ${index > place ? 'bg-track' : 'bg-brand'}`} />
        </View>
      ))}
    </View>
  );
}

interface Props {
  flow: ImportFlow;
  back?: ImportStep;
  next: ComponentProps<typeof Button>;
  /** Why Next did nothing, for a cause that may be scrolled out of view. */
  blocked?: string | false;
  layout?: 'scroll' | 'fill';
  children: ReactNode;
}

/** The step strip above a step, and Back and Next under it. */
export function StepFrame({ flow, back, next, blocked, layout, children }: Props) {
  const { t } = useTranslation();
  const header = (
    <>
      <Header title={t('import.title')} />
      <StepStrip current={flow.step} />
    </>
  );
  const footer = (
    <>
      {blocked ? <Notice kind="danger" message={blocked} /> : <ConnectionNotice failure={flow.failure} />}
      <View className="flex-row gap-3">
        {back && (
          <Button
            variant="outline"
            label={t('import.previous')}
            onPress={() => flow.goTo(back)}
            className="flex-1"
          />
        )}
        <Button {...next} busy={flow.isBusy} className="flex-[2]" />
      </View>
    </>
  );
  return (
    <Screen header={header} footer={footer} layout={layout}>
      {children}
    </Screen>
  );
}
