import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { InvalidExportError } from '../../domain/import/importErrors';
import { assertImportSize, parseExportEnvelope } from '../../domain/import/parseExportEnvelope';
import { useImportEnvelopeMutation, usePreviewImportMutation } from './importExport.api';

// A shorter text is imported so quickly that a progress bar would only flash.
const MIN_PROGRESS_CHARACTER_COUNT = 300_000;

const INITIAL_STATE = { source: null, failure: null, preview: null };

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Resolves with null when the picker is cancelled. */
async function readFileText(files) {
  const file = await files.pickFile();
  if (!file) {
    return null;
  }
  try {
    assertImportSize(file.byteCount);
    return await file.readText();
  } finally {
    file.release();
  }
}

/**
 * Holds the state of one import, so that the envelope stays outside the store:
 *   source    'clipboard' or 'file', once chosen
 *   failure   `{ code, explanation }` of an InvalidExportError, or the code 'unreadable'
 *   preview   `{ envelope, summary }` of a valid export
 *   progress  the completed fraction while a large export is checked or written, otherwise null
 */
export function useImportFlow() {
  const { clipboard, files } = useServices();
  const [previewImport] = usePreviewImportMutation();
  const [importEnvelope] = useImportEnvelopeMutation();
  const [state, setState] = useState(INITIAL_STATE);
  const [progress, setProgress] = useState(null);
  const [isBusy, setIsBusy] = useState(false);

  function reportParseProgress(fraction) {
    setProgress(fraction);
    return yieldToEventLoop();
  }

  function endActivity() {
    setProgress(null);
    setIsBusy(false);
  }

  async function createPreview(text) {
    const isLarge = text.length >= MIN_PROGRESS_CHARACTER_COUNT;
    const onProgress = isLarge ? reportParseProgress : undefined;
    await onProgress?.(0);
    const envelope = await parseExportEnvelope(text, onProgress);
    const { data } = await previewImport({ envelope });
    return {
      failure: data?.refusal ?? null,
      preview: data?.summary ? { envelope, summary: data.summary, isLarge } : null,
    };
  }

  async function loadSource(source) {
    const initialState = { ...INITIAL_STATE, source };
    setState(initialState);
    setIsBusy(true);
    try {
      const text = await (source === 'file' ? readFileText(files) : clipboard.readText());
      if (text !== null) {
        setState({ source, ...(await createPreview(text)) });
      }
    } catch (error) {
      const failure = error instanceof InvalidExportError ? error : { code: 'unreadable' };
      setState({ ...initialState, failure });
    }
    endActivity();
  }

  /** Resolves with true on success. The flow then stays busy, because the screen is about to close. */
  async function confirmImport() {
    const { envelope, isLarge } = state.preview;
    const onProgress = isLarge ? setProgress : undefined;
    setIsBusy(true);
    onProgress?.(0);
    const { error } = await importEnvelope({ envelope, onProgress });
    if (error) {
      endActivity();
    }
    return !error;
  }

  const resetFlow = () => setState(INITIAL_STATE);

  return { ...state, progress, isBusy, loadSource, confirmImport, resetFlow };
}
