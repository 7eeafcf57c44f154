import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/components/common';
import { useServerCall } from '@/hooks/use-server';

/** Joins with a code, then closes the sheet that asked and opens the project. */
export function useJoin(onClose: () => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { send, failure } = useServerCall('joinProject');

  function open(projectId: string) {
    onClose();
    navigation.navigate('Project', { projectId });
  }

  async function join(body: { code: string; invitationId?: string }) {
    const result = await send({ body });
    if (!result.ok) return;
    const { id, name } = result.value.project;
    toast({ message: t('joining.joined', { project: name }) });
    open(id);
  }

  return { join, open, failure };
}
