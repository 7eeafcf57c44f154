import type { ImportResult, MappingChoice } from '@pestwork/core';
import { useState } from 'react';
import { useAttempt } from '@/hooks/use-attempt';
import { useAppDispatch } from '@/hooks/use-store';
import { pickFile } from '@/services/files/pick-file';
import type { PickedFile } from '@/services/files/workbook-file';
import { sendParcelList, shareImportTemplate } from '@/store/workbooks';

export const importSteps = ['file', 'preview', 'columns', 'check', 'done'] as const;
export type ImportStep = (typeof importSteps)[number];

/** The server keeps nothing between steps: each sends the file again with what has been chosen so far. */
export function useImport(projectId: string) {
  const dispatch = useAppDispatch();
  const { attempt, isBusy, failure, clearFailure } = useAttempt();
  const [step, setStep] = useState<ImportStep>('file');
  const [list, setList] = useState<{ file: PickedFile; result: ImportResult }>();

  async function send(file: PickedFile | null | undefined, next: ImportStep, mapping?: MappingChoice) {
    if (!file) return;
    const result = await dispatch(sendParcelList({ projectId, file, mapping, commit: next === 'done' }));
    setList({ file, result });
    setStep(next);
  }

  function goTo(next: ImportStep) {
    if (isBusy) return;
    clearFailure();
    if (next === 'file') setList(undefined);
    setStep(next);
  }

  return {
    step,
    list,
    isBusy,
    failure,
    goTo,
    pick: () => attempt(async () => send(await pickFile(), 'preview')),
    relocate: (place: MappingChoice) => attempt(() => send(list?.file, 'preview', place)),
    check: (mapping: MappingChoice) => attempt(() => send(list?.file, 'check', mapping)),
    save: () => attempt(() => send(list?.file, 'done', list?.result.mapping)),
    shareTemplate: () => attempt(() => dispatch(shareImportTemplate())),
  };
}

export type ImportFlow = ReturnType<typeof useImport>;

export interface StepProps {
  flow: ImportFlow;
  result: ImportResult;
}
