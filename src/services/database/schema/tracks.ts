export const TRACK_SCHEMA = '';
