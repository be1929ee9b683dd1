import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

import { chooseFromLibrary } from '../services/device/photoLibrary';
import type { ImportProblem, PhotoSource } from '../services/photos/importPhoto';
import { addPhoto, forgetInterruptedPhotos, interruptedPhotos } from '../store/newPhotos';

export type PhotoProblem = ImportProblem | 'noCamera' | 'tooMany';
export type PhotoAccess = 'camera' | 'library';

export interface PhotoIntakeOptions {
  ids: string[];
  onChange: (ids: string[]) => void;
  /** With 1, a new photo replaces the old. */
  max: number;
  /** Called before the camera or the library opens: keep the form's draft here. */
  beforeLeave?: () => unknown;
  /** True from when photos are chosen until `onChange` has had them, so that the form can hold Save. */
  onAdding?: (adding: boolean) => void;
}

interface Outcome {
  problem?: PhotoProblem;
  denied?: PhotoAccess;
}

/** The ways in which photos reach a form. */
export function usePhotoIntake(options: PhotoIntakeOptions) {
  // Adding takes a while, and the form goes on changing meanwhile.
  const latest = useRef(options);
  useEffect(() => {
    latest.current = options;
  });
  const running = useRef(false);
  const [outcome, setOutcome] = useState<Outcome>({});
  const [adding, setAdding] = useState(false);
  const [cameraOpen, setCameraOpen] = useState(false);
  const [interrupted, setInterrupted] = useState<PhotoSource[]>([]);

  useEffect(() => {
    void interruptedPhotos().then((sources) => sources.length > 0 && setInterrupted(sources));
  }, []);

  const kept = () => (latest.current.max === 1 ? [] : latest.current.ids);
  const room = () => latest.current.max - kept().length;

  function tellAdding(now: boolean) {
    setAdding(now);
    latest.current.onAdding?.(now);
  }

  async function add(sources: PhotoSource[]): Promise<Outcome> {
    tellAdding(sources.length > 0);
    const added: string[] = [];
    let problem: PhotoProblem | undefined;
    for (const source of sources) {
      const result = added.length < room() ? await addPhoto(source) : 'tooMany';
      if (typeof result === 'string') problem = result;
      else added.push(result.id);
    }
    if (added.length > 0) latest.current.onChange([...kept(), ...added]);
    return { problem };
  }

  async function run(work: () => Promise<Outcome>, failure: (error: unknown) => Outcome) {
    if (running.current) return;
    running.current = true;
    setOutcome({});
    setOutcome(await work().catch(failure));
    tellAdding(false);
    running.current = false;
  }

  const unreadable = (error: unknown): Outcome =>
    /PERMISSION/.test((error as { code?: string }).code ?? '') ? { denied: 'library' } : { problem: 'notAPhoto' };

  // Android may close the app while another is in front, so the form keeps its draft first.
  // A draft that cannot be kept is no reason to refuse a photo.
  const leave = () => Promise.allSettled([latest.current.beforeLeave?.()]);

  async function choose(): Promise<Outcome> {
    const draftKept = leave();
    // Safari opens its file chooser only within the tap, so there the draft is kept meanwhile.
    if (Platform.OS !== 'web') await draftKept;
    return add(await chooseFromLibrary(room()));
  }

  async function openCamera(): Promise<Outcome> {
    const { askForCamera } = await import('../services/device/camera');
    const access = await askForCamera();
    setCameraOpen(access === 'granted');
    if (access === 'missing') return { problem: 'noCamera' };
    return access === 'denied' ? { denied: 'camera' } : {};
  }

  function settleInterrupted(take: boolean) {
    forgetInterruptedPhotos();
    setInterrupted([]);
    if (take) void run(() => add(interrupted), unreadable);
  }

  return {
    ...outcome,
    adding,
    cameraOpen,
    hasRoom: options.max === 1 || options.ids.length < options.max,
    hasInterrupted: interrupted.length > 0,
    settleInterrupted,
    choose: () => run(choose, unreadable),
    openCamera: () =>
      run(
        () => leave().then(openCamera),
        () => ({ problem: 'noCamera' }),
      ),
    closeCamera(result: PhotoSource | 'failed' | null) {
      setCameraOpen(false);
      if (result === 'failed') setOutcome({ problem: 'noCamera' });
      else if (result) void run(() => add([result]), unreadable);
    },
  };
}
