import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { LocalFile } from '../deviceServices';
import { waitForModalDismissal } from './presentation';

const IMAGE_OPTIONS = {
  mediaType: 'photo',
  maxWidth: 2400,
  maxHeight: 2400,
  quality: 0.8,
} as const;

function getPickedImage({
  assets,
  errorCode,
  errorMessage,
}: ImagePickerResponse): LocalFile | null {
  if (errorCode) {
    throw new Error(`The image picker failed with code "${errorCode}": ${errorMessage}`);
  }
  const [asset] = assets ?? [];
  if (!asset?.uri) {
    return null;
  }
  // iOS reports JPEG as image/jpg, which is not a registered media type.
  const contentType = asset.type?.replace('image/jpg', 'image/jpeg') ?? 'image/jpeg';
  return {
    uri: asset.uri,
    name: asset.fileName ?? 'photo.jpg',
    contentType,
    size: asset.fileSize ?? 0,
  };
}

export async function takePhoto(): Promise<LocalFile | 'cameraUnavailable' | null> {
  const permission = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
  if ((await request(permission)) !== RESULTS.GRANTED) {
    return 'cameraUnavailable';
  }
  await waitForModalDismissal();
  const response = await launchCamera(IMAGE_OPTIONS);
  return response.errorCode ? 'cameraUnavailable' : getPickedImage(response);
}

export async function pickImage(): Promise<LocalFile | null> {
  await waitForModalDismissal();
  return getPickedImage(
    await launchImageLibrary({ ...IMAGE_OPTIONS, assetRepresentationMode: 'compatible' }),
  );
}

export async function pickFile(): Promise<LocalFile | null> {
  await waitForModalDismissal();
  try {
    const [{ uri, name, type, size }] = await pick();
    const fileName = name ?? 'file';
    // Android returns a content:// URI whose permission ends with the activity.
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`Copying the picked file "${fileName}" failed: ${copy.copyError}`);
    }
    return {
      uri: copy.localUri,
      name: fileName,
      contentType: type ?? 'application/octet-stream',
      size: size ?? 0,
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
