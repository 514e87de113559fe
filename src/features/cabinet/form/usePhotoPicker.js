import { useCallback, useEffect, useState } from 'react';

import { showErrorToast } from '../../../components/ui';
import { useServices } from '../../../contexts/ServicesContext';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';

/** Picks photos into the cache, which is cleared when the calling form closes. */
export function usePhotoPicker() {
  const { cache, imagePicker } = useServices();
  const [deniedSources, setDeniedSources] = useState([]);
  const [busySource, setBusySource] = useState(null);

  const refreshPermissions = useCallback(() => {
    imagePicker.listDeniedSources().then(setDeniedSources);
  }, [imagePicker]);
  useEffect(refreshPermissions, [refreshPermissions]);
  useForegroundEffect(refreshPermissions);

  useEffect(() => () => cache.clearPhotos(), [cache]);

  async function pickPhotos(source, maxCount) {
    setBusySource(source);
    try {
      return await imagePicker.pickPhotos(source, maxCount);
    } catch {
      showErrorToast('Couldn’t add that photo. Try another one.');
      return [];
    } finally {
      setBusySource(null);
      refreshPermissions();
    }
  }

  return { deniedSources, busySource, pickPhotos };
}
