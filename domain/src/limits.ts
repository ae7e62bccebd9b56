export const BYTES_PER_MB = 1024 * 1024;
export const MAX_FILE_BYTES = 10 * BYTES_PER_MB;
export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_NAME_LENGTH = 120;
/** The limit of a reason, a note or a comment. */
export const MAX_TEXT_LENGTH = 1000;
export const SIGN_IN_CODE_LENGTH = 6;
export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 500;
