/** Hides a large view in no time, where `hidden` would undo all its layout. */
export const UNSEEN = 'opacity-0 web:[content-visibility:hidden]';
