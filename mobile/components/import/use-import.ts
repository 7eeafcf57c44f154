import type { ImportMapping, ImportResult, MappingChoice } from '@pestwork/core';
import { useState } from 'react';
import { useAttempt } from '@/hooks/use-attempt';
import { useServerCall } from '@/hooks/use-server';
import { useShareWorkbook } from '@/hooks/use-workbooks';
import type { PickedFile } from '@/services/api/api-client';
import { pickFile } from '@/services/files/pick-file';
import { useRememberedChoice } from './use-remembered-choice';

export const importSteps = ['file', 'preview', 'columns', 'check', 'done'] as const;
export type ImportStep = (typeof importSteps)[number];

/** The server keeps nothing between steps: each sends the file again with what has been chosen so far. */
export function useImport(projectId: string) {
  const picking = useAttempt();
  const upload = useServerCall('importParcels');
  const template = useShareWorkbook('readImportTemplate');
  const attempts = [picking, upload, template];
  const isBusy = attempts.some((attempt) => attempt.isBusy);

  const { remember, recall } = useRememberedChoice();
  const [step, setStep] = useState<ImportStep>('file');
  // `mapping` holds the user's choices, which outlive going back a step.
  const [list, setList] = useState<{ file: PickedFile; result: ImportResult; mapping: ImportMapping }>();

  function clearFailures() {
    for (const attempt of attempts) attempt.clearFailure();
  }

  async function send(file: PickedFile | null | undefined, next: ImportStep, mapping?: MappingChoice) {
    if (!file) return;
    clearFailures();
    const sent = await upload.send({ projectId, file, form: { mapping, commit: next === 'done' } });
    if (!sent.ok) return;
    const result = sent.value;
    if (next === 'check') void remember(result, result.mapping);
    setList({ file, result, mapping: { ...result.mapping, ...(next === 'preview' && recall(result)) } });
    setStep(next);
  }

  function goTo(next: ImportStep) {
    if (isBusy) return;
    clearFailures();
    if (next === 'file') setList(undefined);
    setStep(next);
  }

  return {
    step,
    list,
    isBusy,
    failure: attempts.find((attempt) => attempt.failure)?.failure ?? null,
    goTo,
    pick: () => picking.attempt(async () => send(await pickFile(), 'preview')),
    relocate: (place: MappingChoice) => send(list?.file, 'preview', place),
    choose: (mapping: ImportMapping) => setList(list && { ...list, mapping }),
    check: () => send(list?.file, 'check', list?.mapping),
    save: () => send(list?.file, 'done', list?.mapping),
    shareTemplate: () => template.share({}),
  };
}

export type ImportFlow = ReturnType<typeof useImport>;

export interface StepProps {
  flow: ImportFlow;
  result: ImportResult;
  mapping: ImportMapping;
}
