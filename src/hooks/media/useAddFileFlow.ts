import { useEffect, useEffectEvent, useState } from 'react';
import { formatDate } from '@/domain/dates/formatDate';
import { ACCEPTED_MIMES, FileRefusedError, type FilePurpose } from '@/domain/media/fileRules';
import { JPEG_MIME, type LocalFile, type MediaFile } from '@/domain/media/files';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useImportFile } from './useImportFile';

const DEFAULT_MAX_COUNT = 20;

export interface AddFileOptions {
  purpose: FilePurpose;
  maxCount?: number;
  startsWithCamera?: boolean;
  /** Receives imported files that are not queued yet. Resolves to false if they were not saved. */
  onAdd: (files: MediaFile[]) => Promise<boolean> | boolean;
  onClose: () => void;
}

export type DeniedPermission = 'camera' | 'photos';

function describeImportError({ name }: LocalFile, error: unknown): string {
  if (error instanceof FileRefusedError) return error.message;
  return `Couldn’t add ${name}. It may be damaged, or this phone may be out of space.`;
}

export function useAddFileFlow({
  purpose,
  maxCount = DEFAULT_MAX_COUNT,
  startsWithCamera,
  onAdd,
  onClose,
}: AddFileOptions) {
  const { camera, filePicker } = useServices();
  const today = useToday();
  const importFile = useImportFile(purpose);
  const [step, setStep] = useState<'sources' | 'camera' | 'importing'>('sources');
  const [deniedPermission, setDeniedPermission] = useState<DeniedPermission | null>(null);
  const [errorMessages, setErrorMessages] = useState<string[]>([]);

  function showErrors(messages: string[]): void {
    setErrorMessages(messages);
    setStep('sources');
  }

  /** A refused file does not keep the others from being added. */
  async function addFiles(sources: LocalFile[]): Promise<void> {
    if (sources.length === 0) return showErrors([]);
    if (sources.length > maxCount) return showErrors([`Choose no more than ${maxCount}.`]);
    setStep('importing');
    const files: MediaFile[] = [];
    const messages: string[] = [];
    for (const source of sources) {
      try {
        files.push(await importFile(source));
      } catch (error) {
        messages.push(describeImportError(source, error));
      }
    }
    if (files.length > 0 && !(await onAdd(files))) messages.push('Nothing was saved. Try again.');
    if (messages.length > 0) showErrors(messages);
    else onClose();
  }

  function runPicker(pickSources: () => Promise<LocalFile[]>): Promise<void> {
    setStep('importing');
    return pickSources().then(addFiles, () => showErrors(['Couldn’t get that file. Try again.']));
  }

  async function openCamera(): Promise<void> {
    const isGranted = await camera.requestPermission();
    setDeniedPermission(isGranted ? null : 'camera');
    if (isGranted) setStep('camera');
  }

  async function pickPhotos(): Promise<void> {
    const isGranted = await filePicker.requestPhotoPermission();
    setDeniedPermission(isGranted ? null : 'photos');
    if (isGranted) await runPicker(() => filePicker.pickPhotos(maxCount));
  }

  const startFlow = useEffectEvent((isCameraDenied: boolean) => {
    if (startsWithCamera) void openCamera();
    else if (isCameraDenied) setDeniedPermission('camera');
  });

  useEffect(() => {
    void camera.isPermissionDenied().then((isDenied) => startFlow(isDenied));
  }, [camera]);

  return {
    step,
    deniedPermission,
    errorMessages,
    openCamera,
    closeCamera: startsWithCamera ? onClose : () => setStep('sources'),
    reportCameraError: () => showErrors(['The camera isn’t working. Try again, or choose a file.']),
    addCameraPhoto: (uri: string) =>
      addFiles([{ uri, name: `Photo ${formatDate(today)}.jpg`, mime: JPEG_MIME }]),
    pickPhotos,
    pickFiles: () =>
      runPicker(() =>
        filePicker.pickFiles({ mimes: ACCEPTED_MIMES[purpose], allowsMultiple: maxCount > 1 }),
      ),
  };
}
