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

function reloadIfTimeZoneChanged(device) {
  if (device.hasTimeZoneChanged()) {
    device.reloadApp();
  }
}

/** The effects that last as long as the UI and belong to no feature. */
export function AppEffects() {
  const { device } = useServices();
  const dispatch = useDispatch();
  const [deleteUnusedFiles] = useDeleteUnusedFilesMutation();

  useEffect(() => dispatch(addListener(FAILED_WRITE_LISTENER)), [dispatch]);

  useEffect(() => {
    deleteUnusedFiles();
  }, [deleteUnusedFiles]);

  // On mount too: on Android a reminder can start the runtime long before the UI opens.
  useEffect(() => reloadIfTimeZoneChanged(device), [device]);
  useForegroundEffect(() => reloadIfTimeZoneChanged(device));

  return null;
}
