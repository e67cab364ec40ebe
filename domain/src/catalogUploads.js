/** The kinds of file that an administrator uploads to the catalog, and the limits of each. */
export const CATALOG_UPLOAD_RULES = {
  image: {
    formatNames: 'JPEG, PNG or WebP',
    mimeTypes: ['image/jpeg', 'image/png', 'image/webp'],
    extensions: ['jpg', 'png', 'webp'],
    maxMegabyteCount: 15,
  },
  pdf: {
    formatNames: 'PDF',
    mimeTypes: ['application/pdf'],
    extensions: ['pdf'],
    maxMegabyteCount: 30,
  },
  video: {
    formatNames: 'MP4 or MOV',
    mimeTypes: ['video/mp4', 'video/quicktime'],
    extensions: ['mp4', 'mov'],
    maxMegabyteCount: 100,
  },
};

export function getMaxUploadByteCount(kind) {
  return CATALOG_UPLOAD_RULES[kind].maxMegabyteCount * 1024 * 1024;
}

/** Returns "PDF, under 30 MB". */
export function describeUploadLimits(kind) {
  const {formatNames, maxMegabyteCount} = CATALOG_UPLOAD_RULES[kind];
  return `${formatNames}, under ${maxMegabyteCount} MB`;
}

/** The server derives a stored file's extension from its content, so the extension tells its kind. */
export function isMediaOfKind(mediaPath, kind) {
  return CATALOG_UPLOAD_RULES[kind].extensions.includes(mediaPath.split('.').pop());
}
