/** `undetermined` means that the OS has not shown its prompt yet. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
