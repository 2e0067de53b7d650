export const LINK_CODE_LENGTH = 8;
export const LINK_CODE_LIFETIME_HOURS = 24;
