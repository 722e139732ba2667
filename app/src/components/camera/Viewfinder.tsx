import { useIsFocused } from '@react-navigation/native';
import { Camera, CameraView, type CameraViewProps, type PermissionResponse } from 'expo-camera';
import { useEffect, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnReturn } from '../../hooks/useOnReturn';
import { RADIUS, SIZE, SOLID } from '../../styles/tokens';
import { Notice } from '../ui/Notice';
import { PhoneSettingsButton } from '../ui/PhoneSettingsButton';

interface Props extends CameraViewProps {
  ref?: Ref<CameraView>;
  /** What the person can do without the camera. */
  otherwise: string;
}

/** The camera's picture, or why there is none. It asks for permission when it first appears. */
export function Viewfinder({ otherwise, ...camera }: Props) {
  const inFront = useIsFocused();
  const [access, setAccess] = useState<`${PermissionResponse['status']}` | 'broken'>(
    'undetermined',
  );
  const learn = (answer: Promise<PermissionResponse>) =>
    answer.then(
      ({ status }) => setAccess(status),
      () => setAccess('broken'),
    );

  useEffect(() => {
    void learn(Camera.requestCameraPermissionsAsync());
  }, []);
  useOnReturn(() => learn(Camera.getCameraPermissionsAsync()));

  if (access === 'broken') {
    return (
      <Notice tone="waiting" icon="camera-off" title="The camera did not start" body={otherwise} />
    );
  }
  if (access === 'denied') {
    return (
      <Notice tone="waiting" icon="camera-off" title="The camera is not allowed" body={otherwise}>
        <PhoneSettingsButton />
      </Notice>
    );
  }
  return (
    <View accessible role="img" aria-label="What the camera sees" style={styles.frame}>
      {access === 'granted' && inFront && (
        <CameraView {...camera} onMountError={() => setAccess('broken')} style={styles.camera} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE.viewfinder,
    height: SIZE.viewfinder,
    alignSelf: 'center',
    borderRadius: RADIUS.tile,
    overflow: 'hidden',
    backgroundColor: SOLID.slate,
  },
  camera: { flex: 1 },
});
