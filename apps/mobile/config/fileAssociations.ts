import { COLOR_SIDECAR_EXTENSIONS, listFormats } from '@tambour/formats';
import type { ExpoConfig } from 'expo/config';

type IntentFilters = NonNullable<ExpoConfig['android']>['intentFilters'];

/** Embroidery formats have no registered MIME types, so senders label them as binary data. */
export const ANDROID_MIME_TYPES = [
  'application/octet-stream',
  'application/zip',
  'application/x-zip-compressed',
];

/** iOS's own types for `.zip` and `.exp`, which take precedence over an imported type. */
const IOS_SYSTEM_TYPES = ['public.zip-archive', 'com.apple.symbol-export'];

const FILE_TYPES = [
  ...listFormats(),
  { id: 'color-list', label: 'Thread color list', extensions: COLOR_SIDECAR_EXTENSIONS },
];

/** The Info.plist entries that offer the app under "Open in". */
export function createIosDocumentTypes(applicationId: string): Record<string, unknown> {
  const declarations = FILE_TYPES.map(({ id, label, extensions }) => ({
    // An identifier allows only letters, digits, hyphens and periods.
    UTTypeIdentifier: `${applicationId}.${id.replace('+', '-plus')}`,
    UTTypeDescription: label,
    UTTypeConformsTo: ['public.data', 'public.content'],
    UTTypeTagSpecification: { 'public.filename-extension': [...extensions] },
  }));
  return {
    UTImportedTypeDeclarations: declarations,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'Embroidery design',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [
          ...declarations.map((declaration) => declaration.UTTypeIdentifier),
          ...IOS_SYSTEM_TYPES,
        ],
      },
    ],
  };
}

/** One filter matches by MIME type; the other by extension, for a sender that guesses another type. */
export function createAndroidViewFilters(): IntentFilters {
  const extensions = [...FILE_TYPES.flatMap((type) => type.extensions), 'zip'];
  // Path patterns are case-sensitive, and the manifest parser consumes one level of backslashes.
  const spellings = new Set(extensions.flatMap((text) => [text, text.toUpperCase()]));
  const pathPatterns = [...spellings].map((text) => ({ pathPattern: `.*\\\\.${text}` }));
  return [
    ANDROID_MIME_TYPES.map((mimeType) => ({ mimeType })),
    [{ host: '*', mimeType: '*/*' }, ...pathPatterns],
  ].map((data) => ({
    action: 'VIEW',
    category: ['DEFAULT'],
    data: [{ scheme: 'content' }, ...data],
  }));
}
