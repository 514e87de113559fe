import { addListener, isRejectedWithValue } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { showErrorToast } from '../../components/ui';
import { useServices } from '../../contexts/ServicesContext';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useDeleteUnusedFilesMutation } from './startup.api';

// One listener reports every failed write, so that no screen can omit the message.
const FAILED_WRITE_LISTENER = {
  predicate: (action) => isRejectedWithValue(action) && Boolean(action.payload.userMessage),
  effect: (action) => showErrorToast(action.payload.userMessage),
};

/** The effects that last as long as the UI and belong to no feature. */
export function AppEffects() {
  const { device } = useServices();
  const dispatch = useDispatch();
  const [deleteUnusedFiles] = useDeleteUnusedFilesMutation();

  useEffect(() => dispatch(addListener(FAILED_WRITE_LISTENER)), [dispatch]);

  useEffect(() => {
    deleteUnusedFiles();
  }, [deleteUnusedFiles]);

  useForegroundEffect(device.reloadIfTimeZoneChanged);

  return null;
}
