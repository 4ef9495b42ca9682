import type { Ref, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** A photo path is relative to the document directory. */
export interface FileStorage {
  /** Opens the system's document picker. Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Stores a downscaled copy of the image at `sourceUri` and resolves with its photo path. */
  savePhoto(sourceUri: string): Promise<string>;
  getPhotoUri(photoPath: string): string;
  listPhotoPaths(): Promise<string[]>;
  /** Does nothing when the file is missing. */
  deletePhoto(photoPath: string): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Prompts on first use. Resolves with whether access is granted. */
  requestPermission(source: PhotoSource): Promise<boolean>;
  /** Resolves with a temporary URI, or with null when the user cancels. */
  pickFromLibrary(): Promise<string | null>;
}

export interface CameraHandle {
  /** Resolves with a temporary URI. */
  takePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  style: StyleProp<ViewStyle>;
  onReady(): void;
  onError(): void;
}

export interface SharedFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  /** Written as UTF-8. */
  content: string;
}

export interface SharedImage {
  name: string;
  view: RefObject<View | null>;
  pixelWidth: number;
  pixelHeight: number;
}

/** Each method resolves when the sheet closes, also when the user cancels it. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Captures `view` as a PNG and shares it. */
  shareImage(image: SharedImage): Promise<void>;
}
