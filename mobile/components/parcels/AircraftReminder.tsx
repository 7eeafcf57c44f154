import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/common';
import { usePreference } from '@/hooks/use-preferences';
import { AircraftSheet } from './AircraftSheet';

/** Shows the first time that a parcel is completed with no aircraft ID, and never stands in the way. */
export function AircraftReminder() {
  const { t } = useTranslation();
  const [aircraftId] = usePreference('aircraftId');
  const [wasReminded, setReminded] = usePreference('aircraftReminded');
  const [step, setStep] = useState<'reminding' | 'typing' | 'over'>(
    aircraftId || wasReminded ? 'over' : 'reminding',
  );

  useEffect(() => {
    if (step === 'reminding') void setReminded(true);
  }, [step, setReminded]);

  if (step === 'over') return null;
  if (step === 'typing') return <AircraftSheet onClose={() => setStep('over')} />;
  return (
    <View
      testID="aircraft-reminder"
      className="flex-row flex-wrap items-center justify-end rounded-xl bg-tint pl-3 pr-1"
    >
      <Text variant="label" tone="secondary" className="min-w-24 flex-1 py-1">
        {t('aircraft.reminder')}
      </Text>
      <Button variant="link" size="small" label={t('aircraft.skip')} onPress={() => setStep('over')} />
      <Button variant="link" size="small" label={t('aircraft.enter')} onPress={() => setStep('typing')} />
    </View>
  );
}
