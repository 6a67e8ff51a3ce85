export const discardFile = (uri) => URL.revokeObjectURL(uri);
