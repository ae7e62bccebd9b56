import { Camera, type CameraCapturedPicture, type CameraView } from 'expo-camera';
import { deleteTemporaryPhoto } from './clocks/photo-storage';
import { convertToJpeg } from './files/images';

/** Gives a file of about 200 KB. */
const SELFIE_JPEG = { maxDimension: 1280, quality: 0.7 };
const MAX_ATTEMPT_COUNT = 30;
const RETRY_DELAY_MS = 100;

export async function hasCameraPermission(): Promise<boolean> {
  // Rejects in a browser without the Permissions API.
  const permission = await Camera.getCameraPermissionsAsync().catch(() => undefined);
  return permission?.granted ?? false;
}

export async function requestCameraPermission(): Promise<boolean> {
  return (await hasCameraPermission()) || (await Camera.requestCameraPermissionsAsync()).granted;
}

function isCameraNotReady(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_CAMERA_NOT_READY';
}

/** Retries because a browser's camera reports that it is ready before its first frame. */
async function takePicture(camera: CameraView): Promise<CameraCapturedPicture> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await camera.takePictureAsync({ imageType: 'jpg', quality: 0.9, shutterSound: false });
    } catch (error) {
      if (!isCameraNotReady(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}

/** Returns the URI of a temporary JPEG. */
export async function takeSelfie(camera: CameraView): Promise<string> {
  const picture = await takePicture(camera);
  const uri = await convertToJpeg(picture, SELFIE_JPEG);
  deleteTemporaryPhoto(picture.uri);
  return uri;
}
