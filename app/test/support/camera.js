import { Component } from 'react';
import { until } from '../../../test/support/until.js';
import { Permission } from './permission';

/** The phone's camera, behind the part of expo-camera that the app uses. */
export class Camera {
  /** The view that is on screen, if any. */
  view = null;
  /** The bytes that the next photo will have. */
  picture = null;
  broken = false;

  constructor(files, answer) {
    this.files = files;
    this.permission = new Permission(answer);
  }

  /** Holds a QR code in front of the camera, which reports it in frame after frame. */
  async show(data) {
    const { props } = await until(() => this.view, 'the camera to open');
    for (let frame = 0; frame < 3; frame++) props.onBarcodeScanned({ type: 'qr', data });
  }

  module() {
    const camera = this;
    class CameraView extends Component {
      componentDidMount() {
        if (camera.permission.status !== 'granted') throw new Error('Missing camera permission');
        if (camera.broken) return this.props.onMountError({ message: 'No camera' });
        camera.view = this;
        this.props.onCameraReady?.();
      }

      componentWillUnmount() {
        if (camera.view === this) camera.view = null;
      }

      async takePictureAsync({ base64 }) {
        const uri = 'cache/Camera/photo.jpg';
        camera.files.set(uri, camera.picture.toString('base64'));
        return { uri, base64: base64 ? camera.files.get(uri) : undefined };
      }

      render() {
        return null;
      }
    }
    const { get, request } = this.permission;
    return {
      CameraView,
      Camera: { getCameraPermissionsAsync: get, requestCameraPermissionsAsync: request },
    };
  }
}
