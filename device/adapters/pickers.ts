import type * as DocumentPicker from 'expo-document-picker';
import type * as ImagePicker from 'expo-image-picker';
import type { PickedFile, Pickers } from '@/device/media';

type Images = Pick<typeof ImagePicker, 'launchCameraAsync' | 'launchImageLibraryAsync' | 'getPendingResultAsync'>;
type Documents = Pick<typeof DocumentPicker, 'getDocumentAsync'>;

// Full quality and no editing keep a gallery file's own bytes, whatever its format.
const UNTOUCHED: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], quality: 1, allowsEditing: false };

export function expoPickers(images: Images, documents: Documents): Pickers {
  return {
    takePhoto: async () => photoOf(await images.launchCameraAsync(UNTOUCHED)),
    pickPhoto: async () => photoOf(await images.launchImageLibraryAsync(UNTOUCHED)),
    async recoverPhoto() {
      const result = await images.getPendingResultAsync();
      if (result && 'code' in result) throw new Error(result.message);
      return result && photoOf(result);
    },
    async pickFile(mime) {
      const [file] =
        (await documents.getDocumentAsync({ type: mime, copyToCacheDirectory: true, base64: false })).assets ?? [];
      return file ? { uri: file.uri, mime: file.mimeType, name: file.name } : null;
    },
  };
}

function photoOf({ assets }: ImagePicker.ImagePickerResult): PickedFile | null {
  const [photo] = assets ?? [];
  return photo ? { uri: photo.uri, mime: photo.mimeType, name: photo.fileName ?? undefined } : null;
}
