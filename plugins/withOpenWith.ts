import type { ConfigPlugin } from 'expo/config-plugins';

/** The formats that iOS doesn't know. It knows CSV and zip. */
const RECORDING_TYPE = {
  UTTypeIdentifier: 'app.kerbline.recording',
  UTTypeDescription: 'Data logger recording',
  UTTypeConformsTo: ['public.data'],
  UTTypeTagSpecification: { 'public.filename-extension': ['xrk', 'xrz', 'hrz', 'vbo', 'rcz'] },
};

/** Not declared as the zip that it is, or the Files app would unpack it at a tap. */
const HAND_OVER_TYPE = {
  UTTypeIdentifier: 'app.kerbline.hand-over',
  UTTypeDescription: 'Kerbline hand-over',
  UTTypeConformsTo: ['public.data'],
  UTTypeTagSpecification: { 'public.filename-extension': ['kerbline'] },
};

const INFO_PLIST = {
  UTImportedTypeDeclarations: [RECORDING_TYPE],
  UTExportedTypeDeclarations: [HAND_OVER_TYPE],
  CFBundleDocumentTypes: [
    {
      CFBundleTypeName: HAND_OVER_TYPE.UTTypeDescription,
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Owner',
      LSItemContentTypes: [HAND_OVER_TYPE.UTTypeIdentifier],
    },
    {
      CFBundleTypeName: RECORDING_TYPE.UTTypeDescription,
      CFBundleTypeRole: 'Viewer',
      LSHandlerRank: 'Alternate',
      // `public.data` is for when a logger maker's own app has claimed an extension.
      LSItemContentTypes: [
        RECORDING_TYPE.UTTypeIdentifier,
        'public.comma-separated-values-text',
        'public.zip-archive',
        'public.data',
      ],
    },
  ],
  // iOS then hands over a copy, which the app can read without asking for access.
  LSSupportsOpeningDocumentsInPlace: false,
};

// A chat's address for a file has no extension, so Android can match only the type. It calls an
// unknown extension `octet-stream`, and apps disagree about CSV and zip.
const ANDROID_MIME_TYPES = [
  'application/octet-stream',
  'application/zip',
  'application/x-zip-compressed',
  'application/csv',
  'text/csv',
  'text/comma-separated-values',
];

const INTENT_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT'],
  data: ANDROID_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
};

/** Offers "Open with Kerbline" for recordings and hand-over files. */
const withOpenWith: ConfigPlugin = (config) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.ios?.infoPlist, ...INFO_PLIST } },
  android: {
    ...config.android,
    intentFilters: [...(config.android?.intentFilters ?? []), INTENT_FILTER],
  },
});

export default withOpenWith;
