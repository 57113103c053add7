import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { loadDecoder } from '@/platform/camera';

export type CameraState = 'starting' | 'ready' | 'denied' | 'failed';

async function start(): Promise<CameraState> {
  const granted =
    (await Camera.getCameraPermissionsAsync()).granted ||
    (await Camera.requestCameraPermissionsAsync()).granted;
  if (!granted) return 'denied';
  await loadDecoder();
  return 'ready';
}

/** Asks for the camera. Setting the state to "starting" asks again. */
export function useCameraAccess(): [CameraState, (state: CameraState) => void] {
  const [state, setState] = useState<CameraState>('starting');
  useEffect(() => {
    if (state === 'starting') start().then(setState, () => setState('failed'));
    if (state !== 'denied') return undefined;
    // Back from the settings. This only looks: on Android, asking itself leaves the app and comes back.
    const subscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active' && (await Camera.getCameraPermissionsAsync()).granted) setState('starting');
    });
    return () => subscription.remove();
  }, [state]);
  return [state, setState];
}
