import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatFileSize} from '../../../i18n/formatting';
import {throwIfAborted} from '../../../utils/cancellation';
import {isStorageFullError} from '../../../utils/errors';
import {useServices} from '../../hooks/use_services';
import {useStore} from '../../hooks/use_store';

function describeFailure(t, error, fallbackKey) {
  if (error.name === 'PrintSizeError') {
    return t('exporter.imagesTooLarge', {size: formatFileSize(error.maxBytes)});
  }
  return t(isStorageFullError(error) ? 'common.storageFull' : fallbackKey);
}

/**
 * Runs one export at a time. `state` is {format?, fraction?, file?, errorMessage?}:
 * no format while choosing, and a file once it is ready. Unmounting cancels.
 */
export function useExport(documentId) {
  const {t} = useTranslation();
  const {exporter} = useStore();
  const {share, pickers} = useServices();
  const [state, setState] = useState({});
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function deliverFile(deliver, failureKey) {
    const setErrorMessage = errorMessage =>
      setState(previous => ({...previous, errorMessage}));
    setErrorMessage(null);
    try {
      return await deliver();
    } catch (error) {
      setErrorMessage(describeFailure(t, error, failureKey));
      return false;
    }
  }

  const shareFile = file =>
    deliverFile(() => share.shareFile(file), 'exporter.shareFailed');
  const saveFile = file =>
    deliverFile(() => pickers.saveFile(file), 'exporter.saveFailed');

  async function startExport(format) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;
    const updateState = nextState => signal.aborted || setState(nextState);
    const onProgress = fraction => updateState({format, fraction});
    onProgress(0);
    try {
      const file = await exporter.exportDocument({
        documentId,
        format,
        signal,
        onProgress,
      });
      throwIfAborted(signal);
      setState({format, file});
      await shareFile(file);
    } catch (error) {
      updateState({
        errorMessage: describeFailure(t, error, `exporter.${format}.failed`),
      });
    }
  }

  function cancelExport() {
    controllerRef.current.abort();
    setState({});
  }

  return {state, startExport, cancelExport, shareFile, saveFile};
}
